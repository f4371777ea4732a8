import { expect, test } from "vitest";

import { parseDurationCell } from "./durationCell";

const MINUTES_FORMAT = { numberUnit: "minutes", clockUnit: "hours" };

test.each([
  "65",
  "65.0",
  "６５",
  "6.5E+01",
  "01:05:00",
  "1:5:0",
  "1:05:29",
  "1:04:30",
  "1:05",
  "1:05 h",
  "65:25 min",
  "1 h 05 min",
  "1h05",
  "65 minutes",
  "3900 sec",
])("parses %s as 65 minutes", (cell) => {
  expect(parseDurationCell(cell, MINUTES_FORMAT)).toBe(65);
});

test.each([
  ["1.5", 90],
  ["1,5", 90],
  ["0.12", 7],
  ["1.025", 62],
])("parses %s hours as %i minutes", (cell, expected) => {
  expect(parseDurationCell(cell, { ...MINUTES_FORMAT, numberUnit: "hours" })).toBe(expected);
});

test("parses a two-part value as minutes and seconds when asked to", () => {
  expect(parseDurationCell("18:25", { ...MINUTES_FORMAT, clockUnit: "minutes" })).toBe(18);
});

test.each([
  ["0:00:29", "durationZero"],
  ["1441", "durationTooLong"],
  ["1e999", "durationTooLong"],
  ["1,200", "durationAmbiguous"],
  ["-5", "durationInvalid"],
  ["4 5", "durationInvalid"],
  ["1:75", "durationInvalid"],
  ["about 45", "durationInvalid"],
  ["#VALUE!", "durationInvalid"],
])("rejects %s as %s", (cell, expected) => {
  expect(parseDurationCell(cell, MINUTES_FORMAT)).toBe(expected);
});
