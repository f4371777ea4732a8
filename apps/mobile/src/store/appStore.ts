import { toLocalDate } from "@minutebook/domain/date/localTime";
import type { WidgetFormatter } from "@minutebook/domain/widget/widgetTimeline";
import type { PlatformServices } from "@minutebook/platform/services";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ActionContext } from "./actionContext";
import { type AppState, EMPTY_DATA } from "./appState";
import { createDatabaseQueue } from "./databaseQueue";
import { createExportActions, type ExportActions } from "./exportActions";
import { createImportActions, type ImportActions } from "./importActions";
import { createLogActions, type LogActions } from "./logActions";
import { createSettingsActions, type SettingsActions } from "./settingsActions";
import { createSubjectActions, type SubjectActions } from "./subjectActions";
import { createTodayTimer, type TodayTimer } from "./todayTimer";
import { connectWidget } from "./widgetSync";

type StoreDependencies = {
  services: PlatformServices;
  widgetFormatter: WidgetFormatter;
  createId(): string;
  getCurrentTime(): Date;
};

export type AppActions = LogActions &
  SubjectActions &
  SettingsActions &
  ExportActions &
  ImportActions &
  Pick<PlatformServices, "subscribeToWidgetTaps"> & { loadData(): Promise<void> };

export type AppStore = { store: StoreApi<AppState>; actions: AppActions; todayTimer: TodayTimer };

export function createAppStore({
  services,
  widgetFormatter,
  createId,
  getCurrentTime,
}: StoreDependencies): AppStore {
  const store = createStore<AppState>(() => ({
    ...EMPTY_DATA,
    loadStatus: "loading",
    today: toLocalDate(getCurrentTime()),
  }));
  const getTimestamp = (): string => getCurrentTime().toISOString();
  const { loadData, enqueueWrite } = createDatabaseQueue(store, services.openDatabase);
  const context: ActionContext = { enqueueWrite, getState: store.getState, createId, getTimestamp };
  const settingsActions = createSettingsActions(context, services.fileWriter);
  connectWidget({
    store,
    widgetStore: services.widgetStore,
    formatter: widgetFormatter,
    getTimestamp,
  });

  return {
    store,
    todayTimer: createTodayTimer(store, getCurrentTime),
    actions: {
      ...createLogActions(context),
      ...createSubjectActions(context),
      ...settingsActions,
      ...createExportActions(context, services, settingsActions),
      ...createImportActions(context, services.filePicker),
      loadData,
      subscribeToWidgetTaps: services.subscribeToWidgetTaps,
    },
  };
}
