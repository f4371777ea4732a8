import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";

import { createTodayTimer } from "./todayTimer";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startTimerAt(localTime) {
  vi.setSystemTime(new Date(localTime));
  const store = createStore(() => ({ today: "" }));
  createTodayTimer(store, () => new Date()).restart();
  return store;
}

test("today changes at local midnight", () => {
  const store = startTimerAt("2026-06-10T23:59:50");
  vi.advanceTimersByTime(10_000);
  expect(store.getState().today).toBe("2026-06-11");
});

test("today follows a clock change within a minute", () => {
  const store = startTimerAt("2026-06-10T03:00:00");
  vi.setSystemTime(new Date("2026-06-09T18:00:00"));
  vi.advanceTimersByTime(60_000);
  expect(store.getState().today).toBe("2026-06-09");
});

test("the store is not updated while the date is unchanged", () => {
  const listener = vi.fn();
  startTimerAt("2026-06-10T03:00:00").subscribe(listener);
  vi.advanceTimersByTime(600_000);
  expect(listener).not.toHaveBeenCalled();
});
