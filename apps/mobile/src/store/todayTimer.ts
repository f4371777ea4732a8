import { getMillisecondsUntilMidnight, toLocalDate } from "@minutebook/domain/date/localTime";
import type { StoreApi } from "zustand/vanilla";

import type { AppState } from "./appState";

/** Bounds the delay in noticing a clock or time zone change while the app is open. */
const MAX_TIMEOUT_MS = 60_000;

export type TodayTimer = {
  /** Publishes the current date, even if unchanged, and follows it from then on. */
  restart(): void;
  stop(): void;
};

export function createTodayTimer(
  store: StoreApi<AppState>,
  getCurrentTime: () => Date,
): TodayTimer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(): void {
    const timeoutMs = Math.min(getMillisecondsUntilMidnight(getCurrentTime()), MAX_TIMEOUT_MS);
    timeoutId = setTimeout(checkDate, timeoutMs);
  }

  function checkDate(): void {
    const today = toLocalDate(getCurrentTime());
    if (today !== store.getState().today) store.setState({ today });
    scheduleCheck();
  }

  return {
    restart: () => {
      clearTimeout(timeoutId);
      store.setState({ today: toLocalDate(getCurrentTime()) });
      scheduleCheck();
    },
    stop: () => clearTimeout(timeoutId),
  };
}
