import { expect, test } from "vitest";

import { buildLog, buildLogFields, TODAY } from "../../../../test/builders";
import { createLoadedStore, createTestStore } from "../../../../test/testStore";

const rejectCall = () => Promise.reject(new Error("Injected failure"));

test.each([
  ["creating a log", (actions) => actions.createLog(buildLogFields({ minutes: 15 })), 45],
  ["editing a log", (actions) => actions.updateLog("today", buildLogFields({ minutes: 50 })), 50],
  ["deleting a log", (actions) => actions.deleteLog("today"), 0],
  ["deleting a subject", (actions) => actions.deleteSubject("math"), 0],
  ["changing the week start", (actions) => actions.updateSettings({ weekStart: "sunday" }), 90],
  ["deleting all data", (actions) => actions.deleteAllData(), 0],
])("%s rewrites the week total", async (_description, runWrite, expectedMinutes) => {
  const logs = [buildLog({ id: "today" }), buildLog({ date: "2026-06-07", minutes: 60 })];
  const { actions, services } = await createLoadedStore({ logs });
  await runWrite(actions);
  const entry = services.widgetStore.timelines.at(-1).find(({ date }) => date === TODAY);
  expect(entry.weekMinutes).toBe(expectedMinutes);
});

test("a foreground on the same date rewrites the timeline", async () => {
  const { todayTimer, services } = await createLoadedStore();
  todayTimer.restart();
  todayTimer.stop();
  expect(services.widgetStore.timelines).toHaveLength(2);
});

test("a save succeeds when the widget store fails", async () => {
  const { actions } = await createLoadedStore({
    services: { widgetStore: { writeTimeline: rejectCall } },
  });
  expect(await actions.createLog(buildLogFields())).toEqual({ status: "saved" });
});

test("an unreadable database leaves the widget's value unchanged", async () => {
  const { actions, services } = createTestStore({ openDatabase: rejectCall });
  await actions.loadData();
  expect(services.widgetStore.timelines).toEqual([]);
});
