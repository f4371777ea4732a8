import { getLongestStreak } from "@minutebook/domain/streak/streak";
import { expect, test, vi } from "vitest";

import { buildLog, buildLogFields } from "../../../../test/builders";
import { createLoadedStore, createTestStore } from "../../../../test/testStore";

async function capturePartialState(logs) {
  const { store, actions } = await createLoadedStore({ logs });
  const states = [];
  store.subscribe((state) => states.push(state));
  await actions.loadData();
  return states.find((state) => state.loadStatus === "partial");
}

test("the partial state has streaks from before the recent weeks", async () => {
  const state = await capturePartialState([
    buildLog({ date: "2020-01-01" }),
    buildLog({ date: "2020-01-02" }),
  ]);
  expect(getLongestStreak(state.logIndex.streaks)).toBe(2);
});

test("the partial state has the logs of 13 days ago, where the previous week can start", async () => {
  const log = buildLog({ date: "2026-05-28" });
  const state = await capturePartialState([log]);
  expect(state.logIndex.days[0].logs).toEqual([log]);
});

test("a write queued during the load is validated against every log", async () => {
  const { actions } = await createLoadedStore({
    logs: [buildLog({ date: "2020-01-01", minutes: 1440 })],
  });
  actions.loadData();
  expect((await actions.createLog(buildLogFields({ date: "2020-01-01" }))).status).toBe("rejected");
});

test("a write fails after the load has failed midway", async () => {
  const { actions, database } = await createLoadedStore();
  vi.spyOn(database, "readAllLogs").mockRejectedValue(new Error("Injected read failure"));
  await actions.loadData();
  expect(await actions.createLog(buildLogFields())).toEqual({ status: "failed" });
});

test("a failed load succeeds on retry", async () => {
  const { store, actions, services } = createTestStore();
  vi.spyOn(await services.openDatabase(), "readStartupData").mockRejectedValueOnce(
    new Error("Injected read failure"),
  );
  const statuses = [];
  store.subscribe((state) => statuses.push(state.loadStatus));
  await actions.loadData();
  await actions.loadData();
  expect(statuses).toEqual(["loading", "unreadable", "loading", "partial", "complete"]);
});
