import { expect, test } from "vitest";

import { getCalendarPage, getIntensityLevel } from "./studyCalendar";

test("intensity rises at 1, 60, 120 and 180 minutes", () => {
  expect([0, 1, 59, 60, 120, 180, 1440].map(getIntensityLevel)).toEqual([0, 1, 1, 2, 3, 4, 4]);
});

test.each([
  ["2026-06-10", "2026-05-04", "2026-06-14"],
  ["2026-05-04", "2026-05-04", "2026-06-14"],
  ["2026-05-03", "2026-03-23", "2026-05-03"],
])("the page of %s runs from %s to %s", (date, start, end) => {
  expect(getCalendarPage(date, { start: "2026-06-08", end: "2026-06-14" })).toEqual({ start, end });
});
