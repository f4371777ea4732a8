import { expect, test } from "vitest";

import { buildLog, buildSubject, MATH } from "../../../test/builders";
import { CSV_HEADER, previewImport } from "../../../test/csvImport";

function planMinutes(rowMinutes, logs, subjects = [MATH]) {
  const lines = rowMinutes.map((minutes) => `2026-06-10,Math,📐,${minutes},`);
  return previewImport([CSV_HEADER, ...lines].join("\n"), { subjects, logs }).plan;
}

test.each([0, 1, 2])("of two identical rows, %i stored logs cancel as many", (storedCount) => {
  const logs = Array.from({ length: storedCount }, () => buildLog({ minutes: 25 }));
  expect(planMinutes([25, 25], logs)).toMatchObject({
    duplicateCount: storedCount,
    records: { length: 2 - storedCount },
  });
});

test("a log of an archived namesake with the same emoji is a duplicate", () => {
  const subjects = [buildSubject({ id: "old", archived: true }), MATH];
  expect(planMinutes([30], [buildLog({ subjectId: "old" })], subjects).records).toEqual([]);
});

test("the day cap counts stored logs and earlier rows", () => {
  expect(planMinutes([400, 41, 40], [buildLog({ minutes: 1000 })]).skippedRows).toEqual([
    { line: 3, reason: "dayCapExceeded", value: "2026-06-10" },
  ]);
});

test("a duplicate does not count toward the day cap", () => {
  expect(planMinutes([1000, 440], [buildLog({ minutes: 1000 })]).skippedRows).toEqual([]);
});

test("a subject whose rows are all left out is not created", () => {
  const stored = { subjects: [MATH], logs: [buildLog({ minutes: 1440 })] };
  expect(previewImport(`${CSV_HEADER}\n2026-06-10,Biology,,30,`, stored).plan.newSubjects).toEqual(
    [],
  );
});
