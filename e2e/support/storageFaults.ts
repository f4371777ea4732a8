import { expect } from "@playwright/test";

/** Makes the next COMMIT fail inside SQLite, by corrupting its message to the database worker. */
export function failNextCommit(page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === "COMMIT") {
        message.data.source = "INVALID STATEMENT";
        Worker.prototype.postMessage = postMessage;
      }
      postMessage.call(this, message);
    };
  });
}

async function patchInBrowser({ offset, bytes }) {
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle("expo-sqlite")).values()) {
    const readBytes = async () => (await handle.getFile()).bytes();
    // Each pool file starts with a 4096-byte header that holds the name of its database.
    const headerLength = 4096;
    if (
      !new TextDecoder()
        .decode((await readBytes()).slice(0, headerLength))
        .includes("minutebook.db\0")
    )
      continue;

    const writer = await handle.createWritable({ keepExistingData: true });
    await writer.write({
      type: "write",
      position: headerLength + offset,
      data: Uint8Array.from(bytes),
    });
    await writer.close();
    return Array.from((await readBytes()).slice(headerLength));
  }
  throw new Error("The expo-sqlite directory has no file for minutebook.db");
}

/** Closes the app, writes `bytes` at `offset` of its database file, and returns the file's content. */
export async function patchDatabaseFile(page, offset, bytes) {
  await page.goto("/metadata.json");
  let fileBytes = [];
  // The terminated worker releases its file locks asynchronously.
  await expect(async () => {
    fileBytes = await page.evaluate(patchInBrowser, { offset, bytes });
  }).toPass();
  return Buffer.from(fileBytes);
}

export function readDatabaseFile(page) {
  return patchDatabaseFile(page, 0, []);
}
