import type { FilePicker } from "@minutebook/platform/files";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export function createFilePicker(): FilePicker {
  return {
    pickFile: async () => {
      // No type filter: Android document providers label CSV files with many MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset
        ? { uri: asset.uri, name: asset.name, byteCount: new File(asset.uri).size }
        : null;
    },
    readFile: ({ uri }) => new File(uri).bytes(),
    // `uri` is the picker's copy in the cache directory, not the user's original.
    releaseFile: async ({ uri }) => new File(uri).delete(),
  };
}
