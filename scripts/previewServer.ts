import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

/** Serves dev/dist on a free loopback port until the process exits. Returns the origin. */
export async function startPreviewServer(): Promise<string> {
  const server = createServer(sirv("dev/dist", { maxAge: 3600 }));
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
