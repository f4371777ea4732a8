import { expect, test, vi } from "vitest";

import { getMillisecondsUntilMidnight, toLocalDate } from "./localTime";

const MILLISECONDS_PER_HOUR = 3_600_000;

test.each([
  ["Asia/Tokyo", "2026-06-10T00:30:00+09:00"],
  ["America/Los_Angeles", "2026-06-10T23:30:00-07:00"],
])("the local date in %s at %s is not the UTC date", (timeZone, instant) => {
  vi.stubEnv("TZ", timeZone);
  expect(toLocalDate(new Date(instant))).toBe("2026-06-10");
});

test.each([
  ["2026-03-29", 23],
  ["2026-10-25", 25],
])("%s in Amsterdam lasts %i hours", (date, expectedHours) => {
  vi.stubEnv("TZ", "Europe/Amsterdam");
  expect(getMillisecondsUntilMidnight(new Date(`${date}T00:00:00`))).toBe(
    expectedHours * MILLISECONDS_PER_HOUR,
  );
});
