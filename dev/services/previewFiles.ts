import type { FilePicker } from "@minutebook/platform/files";
import type { PlatformServices } from "@minutebook/platform/services";
import { getDocumentAsync } from "expo-document-picker";

/** Replaces the cache directory with object URLs, and the share sheet with a download. */
export function createDownloadServices(): Pick<PlatformServices, "fileWriter" | "shareFile"> {
  const fileNamesByUri = new Map<string, string>();
  return {
    fileWriter: {
      writeFile: async (fileName, text) => {
        const fileUri = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
        fileNamesByUri.set(fileUri, fileName);
        return fileUri;
      },
      deleteFiles: async () => {
        for (const fileUri of fileNamesByUri.keys()) URL.revokeObjectURL(fileUri);
        fileNamesByUri.clear();
      },
    },
    shareFile: async (fileUri) => {
      const link = document.createElement("a");
      link.href = fileUri;
      link.download = fileNamesByUri.get(fileUri) ?? "";
      link.click();
      return "closed";
    },
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    pickFile: async () => {
      const { assets } = await getDocumentAsync({ base64: false });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? 0 } : null;
    },
    readFile: async ({ uri }) => (await fetch(uri)).bytes(),
    releaseFile: async ({ uri }) => URL.revokeObjectURL(uri),
  };
}
