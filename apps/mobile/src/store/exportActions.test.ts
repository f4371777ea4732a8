import { expect, test } from "vitest";

import { buildLog } from "../../../../test/builders";
import { createFakeShare } from "../../../../test/fakes/fakeServices";
import { createLoadedStore } from "../../../../test/testStore";

async function runExport(services = {}) {
  const testStore = await createLoadedStore({ logs: [buildLog()], services });
  return { ...testStore, outcome: await testStore.actions.exportCsv() };
}

test("shares a file named after the local date", async () => {
  const { services } = await runExport();
  expect(services.shareFile.sharedUris).toEqual(["file:///cache/study-log-2026-06-10.csv"]);
});

test("records the export time", async () => {
  const { store, clock } = await runExport();
  expect(store.getState().settings.lastExportAt).toBe(clock.time.toISOString());
});

test("a cancelled share records nothing", async () => {
  const { store } = await runExport({ shareFile: createFakeShare("cancelled") });
  expect(store.getState().settings.lastExportAt).toBeNull();
});

test("reports a failed share", async () => {
  const { outcome } = await runExport({
    shareFile: () => Promise.reject(new Error("Injected share failure")),
  });
  expect(outcome).toBe("failed");
});

test("deleting all data removes the exported file", async () => {
  const { actions, services } = await runExport();
  expect(services.fileWriter.files.size).toBe(1);
  await actions.deleteAllData();
  expect(services.fileWriter.files.size).toBe(0);
});
