import fc from "fast-check";
import { expect, test } from "vitest";

import { logsArbitrary, weekStartArbitrary } from "../../../test/arbitraries";
import { buildLog, TODAY } from "../../../test/builders";
import {
  listExpectedWeekDates,
  recountCurrentStreak,
  recountMinutes,
  shiftDate,
} from "../../../test/referenceModel";
import { buildTestTimeline } from "../../../test/widgetTimeline";

const EMPTY_FIGURES = {
  weekMinutes: 0,
  todayMinutes: 0,
  currentStreak: 0,
  dailyMinutes: [0, 0, 0, 0, 0, 0, 0],
};

test("a weekend's figures expire while the app stays closed", () => {
  const logs = [buildLog({ date: "2026-06-13" }), buildLog({ date: "2026-06-14" })];
  const timeline = buildTestTimeline(logs, { today: "2026-06-14" });
  expect(
    timeline.map((entry) => [entry.date, entry.totalText, entry.todayText, entry.streakText]),
  ).toEqual([
    ["2026-06-13", "1 h 00 min", "Today 30 min", "1 day"],
    ["2026-06-14", "1 h 00 min", "Today 30 min", "2 days"],
    ["2026-06-15", "0 min", "Today 0 min", "2 days"],
    ["2026-06-16", "0 min", "Today 0 min", "0 days"],
  ]);
});

test("bar labels follow the week start", () => {
  const [entry] = buildTestTimeline([], { weekStart: "sunday" });
  expect(entry.bars.map((bar) => bar.label).join("")).toBe("SMTWTFS");
});

test("each entry marks its own date as today", () => {
  const todayIndexes = buildTestTimeline([]).map((entry) =>
    entry.bars.findIndex((bar) => bar.isToday),
  );
  expect(todayIndexes).toEqual([1, 2]);
});

test("a 5-minute bar stays visible beside a 1440-minute bar", () => {
  const logs = [buildLog({ date: "2026-06-08", minutes: 1440 }), buildLog({ minutes: 5 })];
  const [entry] = buildTestTimeline(logs);
  expect(entry.bars.map((bar) => bar.heightPercent)).toEqual([100, 0, 12, 0, 0, 0, 0]);
});

test("a log dated years ahead does not extend the timeline", () => {
  expect(buildTestTimeline([buildLog({ date: "2036-01-01" })])).toHaveLength(2);
});

test("on every later date the widget shows the figures that the app would show", () => {
  fc.assert(
    fc.property(logsArbitrary, weekStartArbitrary, (logs, weekStart) => {
      const timeline = buildTestTimeline(logs, { weekStart });
      const recountDay = (date) => recountMinutes(logs, (log) => log.date === date);

      for (let dayCount = -1; dayCount <= 15; dayCount += 1) {
        const date = shiftDate(TODAY, dayCount);
        const weekDates = listExpectedWeekDates(date, weekStart);
        expect(timeline.find((entry) => entry.date === date) ?? EMPTY_FIGURES).toMatchObject({
          weekMinutes: recountMinutes(logs, (log) => weekDates.includes(log.date)),
          todayMinutes: recountDay(date),
          currentStreak: recountCurrentStreak(logs, date),
          dailyMinutes: weekDates.map(recountDay),
        });
      }
    }),
  );
});
