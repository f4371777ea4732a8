import { expect, test } from "vitest";

import { previewImport } from "../../../test/csvImport";
import { countGraphemes } from "../text/graphemes";

const LONG_NAME = "Introduction to Organic Chemistry";

function previewRows(...lines) {
  return previewImport(["date,subject,minutes,note", ...lines].join("\n"));
}

test.each([
  ["2026-02-30,Math,30,", "dateInvalid"],
  ["2026-06-11,Math,30,", "dateInFuture"],
  ["1999-12-31,Math,30,", "dateTooEarly"],
  [",Math,30,", "dateMissing"],
  [",Math,30,Sum of series", "dateMissing"],
  ["2026-06-10,Math,,", "durationMissing"],
  ["2026-06-10,Math,0:00:20,", "durationZero"],
  ["2026-06-10,Math,30,ch. 3, review", "extraCells"],
])("reports the row %j as %s", (line, reason) => {
  expect(previewRows("2026-06-10,Math,30,", line).plan).toMatchObject({
    records: [{ line: 2 }],
    skippedRows: [{ line: 3, reason }],
  });
});

test("shortens a long note at a grapheme boundary and reports it", () => {
  expect(previewRows(`2026-06-10,Math,30,${"👩🏽‍🔬".repeat(141)}`).plan).toMatchObject({
    records: [{ note: "👩🏽‍🔬".repeat(140) }],
    adjustedRows: [{ line: 2, reason: "noteShortened" }],
  });
});

test("shortens a long name to 30 graphemes", () => {
  const { plan } = previewRows(`2026-06-10,${"🇯🇵".repeat(31)},30,`);
  expect(countGraphemes(plan.newSubjects[0].name)).toBe(30);
});

test("reports a shortened name", () => {
  const { plan } = previewRows(`2026-06-10,${LONG_NAME},30,`);
  expect(plan.adjustedRows).toEqual([
    { line: 2, reason: "nameShortened", value: plan.newSubjects[0].name },
  ]);
});

test("names with a common prefix stay distinct within a file", () => {
  const names = [`${LONG_NAME} I`, `${LONG_NAME} II`, LONG_NAME.slice(0, 30)];
  const { plan } = previewRows(...names.map((name) => `2026-06-10,${name},30,`));
  expect(plan.newSubjects).toHaveLength(3);
});

test("names with a common prefix stay distinct across files", () => {
  const getImportedName = (name) => previewRows(`2026-06-10,${name},30,`).plan.newSubjects[0].name;
  expect(getImportedName(`${LONG_NAME} I`)).not.toBe(getImportedName(`${LONG_NAME} II`));
});
