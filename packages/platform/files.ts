export type FileWriter = {
  /** Writes `text` as UTF-8 to the export cache directory and returns the file's URI. */
  writeFile(fileName: string, text: string): Promise<string>;
  /** Deletes every file that `writeFile` created. */
  deleteFiles(): Promise<void>;
};

/** "closed": the sheet was dismissed, and the platform does not report whether the file was sent. */
export type ShareOutcome = "closed" | "cancelled";

/** Opens the share sheet for a CSV file. Rejects when sharing fails. */
export type ShareFile = (fileUri: string) => Promise<ShareOutcome>;

export type PickedFile = { uri: string; name: string; byteCount: number };

export type FilePicker = {
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readFile(file: PickedFile): Promise<Uint8Array>;
  /** Deletes the app's temporary copy of `file`. */
  releaseFile(file: PickedFile): Promise<void>;
};
