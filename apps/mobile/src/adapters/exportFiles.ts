import type { FileWriter, ShareOutcome } from "@minutebook/platform/files";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export function createFileWriter(): FileWriter {
  const getExportDirectory = (): Directory => new Directory(Paths.cache, "exports");
  return {
    writeFile: async (fileName, text) => {
      const file = new File(getExportDirectory(), fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      return file.uri;
    },
    deleteFiles: async () => {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
  };
}

/** expo-sharing resolves identically for a completed and a cancelled share, on both platforms. */
export async function shareCsvFile(fileUri: string): Promise<ShareOutcome> {
  await shareAsync(fileUri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  return "closed";
}
