import { App } from "@minutebook/mobile/src/App";
import type { PlatformServices } from "@minutebook/platform/services";
import { registerRootComponent } from "expo";

import { PreviewFrame } from "./preview/PreviewFrame";
import { SecondTabNotice } from "./preview/SecondTabNotice";
import { openPreviewDatabase } from "./services/previewDatabase";
import { createBrowserFilePicker, createDownloadServices } from "./services/previewFiles";
import { createPreviewWidget } from "./services/previewWidget";
import { acquireTabLock } from "./services/tabLock";

const widget = createPreviewWidget();
const services: PlatformServices = {
  ...createDownloadServices(),
  openDatabase: () => openPreviewDatabase(new URLSearchParams(location.search).get("sample")),
  filePicker: createBrowserFilePicker(),
  widgetStore: widget.widgetStore,
  subscribeToWidgetTaps: widget.subscribeToTaps,
};

acquireTabLock().then((hasLock) => {
  registerRootComponent(() => (
    <PreviewFrame widget={widget}>
      {hasLock ? <App services={services} /> : <SecondTabNotice />}
    </PreviewFrame>
  ));
});
