import type { OpenDatabase } from "./database";
import type { FilePicker, FileWriter, ShareFile } from "./files";
import type { SubscribeToWidgetTaps, WidgetStore } from "./widget";

/** The dependencies that an entry point passes to `<App>`. */
export type PlatformServices = {
  openDatabase: OpenDatabase;
  fileWriter: FileWriter;
  shareFile: ShareFile;
  filePicker: FilePicker;
  widgetStore: WidgetStore;
  subscribeToWidgetTaps: SubscribeToWidgetTaps;
};
