import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { logsArbitrary } from "../../../test/arbitraries";
import { buildLog, TODAY } from "../../../test/builders";
import { recountCurrentStreak, recountLongestStreak } from "../../../test/referenceModel";
import { createLogIndex } from "../log/logIndex";
import { getCurrentStreak, getLongestStreak } from "./streak";

function buildStreaks(dates) {
  return createLogIndex(dates.map((date) => buildLog({ date }))).streaks;
}

test.each([
  ["2026-06-06", 0],
  ["2026-06-08", 2],
  ["2026-06-09", 3],
  ["2026-06-10", 3],
  ["2026-06-11", 0],
])("with logs on June 7 to 9, the current streak on %s is %i", (today, expected) => {
  expect(getCurrentStreak(buildStreaks(["2026-06-07", "2026-06-08", "2026-06-09"]), today)).toBe(
    expected,
  );
});

test.each([
  ["Europe/Amsterdam", ["2026-03-28", "2026-03-29", "2026-03-30"]],
  ["America/New_York", ["2026-10-31", "2026-11-01", "2026-11-02"]],
])("a streak continues through a daylight saving change in %s", (timeZone, dates) => {
  vi.stubEnv("TZ", timeZone);
  expect(getCurrentStreak(buildStreaks(dates), dates[2])).toBe(3);
});

test("the current streak equals a naive recount", () => {
  fc.assert(
    fc.property(logsArbitrary, (logs) => {
      expect(getCurrentStreak(createLogIndex(logs).streaks, TODAY)).toBe(
        recountCurrentStreak(logs, TODAY),
      );
    }),
  );
});

test("the longest streak equals a naive recount", () => {
  fc.assert(
    fc.property(logsArbitrary, (logs) => {
      expect(getLongestStreak(createLogIndex(logs).streaks)).toBe(recountLongestStreak(logs));
    }),
  );
});
