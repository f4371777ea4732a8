import { expect, test } from "vitest";

import { logSchema } from "./logSchema";

function parseInput(overrides) {
  return logSchema.safeParse({
    subjectId: "math",
    minutes: "30",
    date: "2026-06-10",
    note: "",
    ...overrides,
  });
}

function listErrorCodes(overrides) {
  return parseInput(overrides).error?.issues.map((issue) => issue.message);
}

test.each(["45", "４５", "٤٥", "۴۵", " 045 "])("parses minutes %j as 45", (minutes) => {
  expect(parseInput({ minutes }).data.minutes).toBe(45);
});

test.each(["1", "1440"])("accepts the boundary value %s", (minutes) => {
  expect(parseInput({ minutes }).success).toBe(true);
});

test.each(["0", "1441", "4.5", "1e2", "-5", "", "4 5", "0x10"])("rejects minutes %j", (minutes) => {
  expect(listErrorCodes({ minutes })).toEqual(["minutesInvalid"]);
});

test("requires a subject", () => {
  expect(listErrorCodes({ subjectId: "" })).toEqual(["subjectRequired"]);
});

test("counts an emoji in a note as one character", () => {
  const note = `${"a".repeat(139)}📐`;
  expect(parseInput({ note }).data.note).toBe(note);
});

test("rejects a note of 141 graphemes", () => {
  expect(listErrorCodes({ note: `${"a".repeat(140)}📐` })).toEqual(["noteTooLong"]);
});

test.each([
  ["  \n ", null],
  ["a\r\nb", "a\nb"],
  ["a\u0000b", "ab"],
  ["a\uD83Db", "a\uFFFDb"],
])("normalizes the note %j to %j", (note, expected) => {
  expect(parseInput({ note }).data.note).toBe(expected);
});
