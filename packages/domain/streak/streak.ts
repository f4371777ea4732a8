import { type CalendarDate, toDayNumber } from "../date/calendarDate";

/** A maximal run of consecutive study days, as inclusive day numbers. */
export type Streak = { firstDay: number; lastDay: number };

/** `dayNumbers` must be distinct and ascending. */
export function findStreaks(dayNumbers: readonly number[]): Streak[] {
  const streaks: Streak[] = [];
  let openStreak: Streak | undefined;
  for (const dayNumber of dayNumbers) {
    if (openStreak?.lastDay === dayNumber - 1) {
      openStreak.lastDay = dayNumber;
    } else {
      openStreak = { firstDay: dayNumber, lastDay: dayNumber };
      streaks.push(openStreak);
    }
  }
  return streaks;
}

/** Returns the length of the run that ends today or yesterday. Later dates are ignored. */
export function getCurrentStreak(streaks: readonly Streak[], today: CalendarDate): number {
  const todayNumber = toDayNumber(today);
  const streak = streaks.findLast(({ firstDay }) => firstDay <= todayNumber);
  if (!streak || streak.lastDay < todayNumber - 1) return 0;
  return Math.min(streak.lastDay, todayNumber) - streak.firstDay + 1;
}

export function getLongestStreak(streaks: readonly Streak[]): number {
  return streaks.reduce(
    (longest, { firstDay, lastDay }) => Math.max(longest, lastDay - firstDay + 1),
    0,
  );
}
