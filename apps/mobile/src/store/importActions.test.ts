import { MAX_FILE_BYTES } from "@minutebook/domain/csv/importErrors";
import { expect, test, vi } from "vitest";

import { previewImport } from "../../../../test/csvImport";
import { createFakeFilePicker } from "../../../../test/fakes/fakeServices";
import { createLoadedStore } from "../../../../test/testStore";

const FILE_TEXT = "date,subject,minutes\n2026-06-10,math,25\n2026-06-10,Biology,25";

async function pickTestFile() {
  const filePicker = createFakeFilePicker(FILE_TEXT);
  const { actions } = await createLoadedStore({ services: { filePicker } });
  return { actions, filePicker, file: await actions.pickImportFile() };
}

test("rejects a file over the size limit without reading it", async () => {
  const { actions, filePicker, file } = await pickTestFile();
  const readFile = vi.spyOn(filePicker, "readFile");
  const { error } = await actions.readImportFile({ ...file, byteCount: MAX_FILE_BYTES + 1 });
  expect(error).toEqual({ code: "tooLarge" });
  expect(readFile).not.toHaveBeenCalled();
});

test("reports a file that cannot be read", async () => {
  const { actions, filePicker, file } = await pickTestFile();
  vi.spyOn(filePicker, "readFile").mockRejectedValue(new Error("Injected read failure"));
  expect(await actions.readImportFile(file)).toEqual({ error: { code: "readFailed" } });
});

test("releases the temporary copy after reading it", async () => {
  const { actions, filePicker, file } = await pickTestFile();
  await actions.readImportFile(file);
  expect(filePicker.releasedUris).toEqual([file.uri]);
});

test("links imported logs to stored and new subjects", async () => {
  const { store, actions, database } = await createLoadedStore();
  await actions.importRecords(previewImport(FILE_TEXT).parsedImport);
  const [math, biology] = store.getState().subjects;
  expect(await database.readAllLogs()).toMatchObject([
    { subjectId: math.id },
    { subjectId: biology.id },
  ]);
});

test("two overlapping imports of one file add its logs once", async () => {
  const { actions, database } = await createLoadedStore();
  const { parsedImport } = previewImport(FILE_TEXT);
  await Promise.all([actions.importRecords(parsedImport), actions.importRecords(parsedImport)]);
  expect(await database.readAllLogs()).toHaveLength(2);
});
