import { createLogIndex } from "@minutebook/domain/log/logIndex";
import { expect, test } from "vitest";

import { buildLog, buildSubject, ENGLISH, MATH } from "../../../../test/builders";
import { createLoadedStore } from "../../../../test/testStore";

const BIOLOGY_FIELDS = { name: "Biology", emoji: "🧬", color: "#27A04C", archived: false };

test("a new subject is appended to the list", async () => {
  const { store, actions } = await createLoadedStore();
  await actions.saveSubject(BIOLOGY_FIELDS);
  expect(store.getState().subjects).toMatchObject([MATH, { ...BIOLOGY_FIELDS, sortOrder: 1 }]);
});

test("of two overlapping saves of one name, the second is rejected", async () => {
  const { actions } = await createLoadedStore();
  const results = await Promise.all([
    actions.saveSubject(BIOLOGY_FIELDS),
    actions.saveSubject(BIOLOGY_FIELDS),
  ]);
  expect(results.map((result) => result.status)).toEqual(["saved", "rejected"]);
});

test("unarchiving into a name conflict names the other subject", async () => {
  const archivedSubject = buildSubject({ id: "old", name: "MATH", archived: true });
  const { actions } = await createLoadedStore({ subjects: [MATH, archivedSubject] });
  const result = await actions.saveSubject({ ...archivedSubject, archived: false }, "old");
  expect(result.violation).toEqual({ code: "nameConflict", name: "Math", emoji: "📐" });
});

test("deleting a subject removes only its logs from the store", async () => {
  const englishLog = buildLog({ subjectId: "english" });
  const logs = [buildLog({ date: "2026-06-09" }), buildLog(), englishLog];
  const { store, actions } = await createLoadedStore({ subjects: [MATH, ENGLISH], logs });
  await actions.deleteSubject("math");
  expect(store.getState().logIndex).toEqual(createLogIndex([englishLog]));
});
