import { expect, test } from "vitest";

import { buildLog } from "../../../test/builders";
import { createLogIndex } from "../log/logIndex";
import { getPeriodRange } from "./statsPeriod";
import { getRangeMinutes } from "./totals";

const logIndex = createLogIndex([
  buildLog({ date: "2026-12-31", minutes: 30 }),
  buildLog({ date: "2027-01-01", minutes: 45 }),
  buildLog({ date: "2027-01-03", minutes: 15 }),
]);

function getPeriodMinutes(period, weekStart, today) {
  return getRangeMinutes(logIndex, getPeriodRange(period, { logIndex, weekStart, today }));
}

test.each([
  ["thisWeek", "monday", 90],
  ["lastWeek", "monday", 0],
  ["thisWeek", "sunday", 15],
  ["lastWeek", "sunday", 75],
  ["thisMonth", "monday", 60],
  ["allTime", "monday", 90],
])("across a year boundary, %s with a %s start has %i minutes", (period, weekStart, expected) => {
  expect(getPeriodMinutes(period, weekStart, "2027-01-03")).toBe(expected);
});

test.each([
  ["thisWeek", 90],
  ["thisMonth", 60],
  ["allTime", 90],
])("%s counts a log dated after today", (period, expected) => {
  expect(getPeriodMinutes(period, "monday", "2027-01-02")).toBe(expected);
});
