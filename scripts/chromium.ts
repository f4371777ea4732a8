import type { LaunchOptions } from "@playwright/test";
import which from "which";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  for (const name of EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(", ")}`);
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ["--disable-quic", "--font-render-hinting=none"] };
}
