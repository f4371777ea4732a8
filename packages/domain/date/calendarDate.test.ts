import { expect, test, vi } from "vitest";

import { addDays, getMonthStart, isCalendarDate } from "./calendarDate";

test.each([
  ["Europe/Amsterdam", "2026-03-29", "2026-03-30"],
  ["America/New_York", "2026-11-01", "2026-11-02"],
  ["Pacific/Apia", "2011-12-29", "2011-12-30"],
  ["UTC", "2024-02-28", "2024-02-29"],
  ["UTC", "2026-12-31", "2027-01-01"],
])("in %s the day after %s is %s", (timeZone, date, expected) => {
  vi.stubEnv("TZ", timeZone);
  expect(addDays(date, 1)).toBe(expected);
});

test.each(["2026-02-30", "2025-02-29", "2026-13-01", "2026-6-1", "", "٢٠٢٦-٠٦-١٠"])(
  "%j is not a calendar date",
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test("getMonthStart does not overflow from the 31st into the following month", () => {
  expect(getMonthStart("2026-01-31", 1)).toBe("2026-02-01");
});
