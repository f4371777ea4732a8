import { expect, test } from "vitest";

import { buildSubject, MATH } from "../../../test/builders";
import { CSV_HEADER, previewImport } from "../../../test/csvImport";

const ARCHIVED_MATH = buildSubject({ id: "old", emoji: "🧮", archived: true });

function planRows(lines, subjects) {
  return previewImport([CSV_HEADER, ...lines].join("\n"), { subjects }).plan;
}

test.each([
  ["another letter case", "MATH,📐", [MATH], MATH],
  ["a changed emoji", "Math,🧮", [MATH], MATH],
  ["an archived subject", "Math,", [ARCHIVED_MATH], ARCHIVED_MATH],
  ["the namesake with its emoji", "Math,🧮", [MATH, ARCHIVED_MATH], ARCHIVED_MATH],
  ["the active namesake when it has no emoji", "Math,", [ARCHIVED_MATH, MATH], MATH],
])("a row matches %s", (_description, subjectCells, subjects, expected) => {
  const plan = planRows([`2026-06-10,${subjectCells},30,`], subjects);
  expect(plan.getSubject(plan.records[0])).toBe(expected);
});

test("of two restored namesakes, the one used less recently is archived", () => {
  const plan = planRows(["2025-01-10,Math,🧮,30,", "2026-06-10,Math,📐,30,"], []);
  expect(plan.newSubjects).toMatchObject([
    { emoji: "📐", archived: false },
    { emoji: "🧮", archived: true },
  ]);
});

test("a restored namesake of a stored subject is archived", () => {
  const plan = planRows(["2026-06-09,Math,📐,30,", "2026-06-10,Math,🧮,30,"], [MATH]);
  expect(plan.newSubjects).toMatchObject([{ emoji: "🧮", archived: true }]);
});

test("a new subject gets an unused color and the default emoji", () => {
  expect(planRows(["2026-06-10,Biology,??,30,"], [MATH]).newSubjects).toEqual([
    { name: "Biology", emoji: "📚", color: "#E8690F", archived: false },
  ]);
});

test("rejects a file that would add 501 subjects", () => {
  const lines = Array.from({ length: 501 }, (_, index) => `2026-06-10,Course ${index},,1,`);
  expect(previewImport([CSV_HEADER, ...lines].join("\n")).error).toEqual({
    code: "tooManySubjects",
  });
});
