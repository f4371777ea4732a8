import { createMemoryDatabase } from "./memoryDatabase";

/** Records the text of each file in `files`, keyed by URI. */
function createFakeFileWriter() {
  const files = new Map();
  return {
    files,
    writeFile: async (fileName, text) => {
      const fileUri = `file:///cache/${fileName}`;
      files.set(fileUri, text);
      return fileUri;
    },
    deleteFiles: async () => files.clear(),
  };
}

/** Records each shared URI in `sharedUris`, unless `outcome` is "cancelled". */
export function createFakeShare(outcome = "closed") {
  const sharedUris = [];
  const shareFile = async (fileUri) => {
    if (outcome !== "cancelled") sharedUris.push(fileUri);
    return outcome;
  };
  return Object.assign(shareFile, { sharedUris });
}

/** Picks a file that contains `text`, and records each released URI in `releasedUris`. */
export function createFakeFilePicker(text) {
  const bytes = new TextEncoder().encode(text);
  const releasedUris = [];
  return {
    releasedUris,
    pickFile: async () => ({
      uri: "file:///cache/picked.csv",
      name: "picked.csv",
      byteCount: bytes.length,
    }),
    readFile: async () => bytes,
    releaseFile: async ({ uri }) => {
      releasedUris.push(uri);
    },
  };
}

/** Records each written value, parsed, in `timelines`. */
function createFakeWidgetStore() {
  const timelines = [];
  return {
    timelines,
    writeTimeline: async (timelineJson) => {
      timelines.push(JSON.parse(timelineJson));
    },
  };
}

export function createFakeServices(overrides = {}) {
  const database = createMemoryDatabase();
  return {
    openDatabase: async () => database,
    fileWriter: createFakeFileWriter(),
    shareFile: createFakeShare(),
    filePicker: createFakeFilePicker(""),
    widgetStore: createFakeWidgetStore(),
    subscribeToWidgetTaps: () => () => {},
    ...overrides,
  };
}
