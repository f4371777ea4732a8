import type { PlatformServices } from "@minutebook/platform/services";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { createElement } from "react";

import { App } from "./src/App";
import { createFileWriter, shareCsvFile } from "./src/adapters/exportFiles";
import { createFilePicker } from "./src/adapters/filePicker";
import { createWidgetStore, subscribeToWidgetTaps } from "./src/adapters/widgetStore";
import { initializeDatabase } from "./src/db/sqliteDatabase";

const services: PlatformServices = {
  openDatabase: async () => initializeDatabase(await openDatabaseAsync("minutebook.db")),
  fileWriter: createFileWriter(),
  shareFile: shareCsvFile,
  filePicker: createFilePicker(),
  widgetStore: createWidgetStore(),
  subscribeToWidgetTaps,
};

preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
