import { createI18n } from "@minutebook/i18n/createI18n";
import { createWidgetFormatter } from "@minutebook/i18n/widgetFormatter";

import { createAppStore } from "../apps/mobile/src/store/appStore";
import { createTestId, MATH, TODAY } from "./builders";
import { createFakeServices } from "./fakes/fakeServices";

/** Returns a store that has not loaded. Assign `clock.time` to change the current time. */
export function createTestStore(serviceOverrides = {}) {
  const services = createFakeServices(serviceOverrides);
  const clock = { time: new Date(`${TODAY}T12:00:00`) };
  const appStore = createAppStore({
    services,
    widgetFormatter: createWidgetFormatter(createI18n().t),
    createId: createTestId,
    getCurrentTime: () => clock.time,
  });
  return { ...appStore, services, clock };
}

/** Returns a store that has loaded a database with `subjects` and `logs`. */
export async function createLoadedStore({ subjects = [MATH], logs = [], services = {} } = {}) {
  const testStore = createTestStore(services);
  const database = await testStore.services.openDatabase();
  await database.insertBatch({ subjects, logs });
  await testStore.actions.loadData();
  return { ...testStore, database };
}
