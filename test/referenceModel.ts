// Naive recounts for property tests. They share no code with packages/domain.

function parseAtLocalNoon(date) {
  return new Date(`${date}T12:00:00`);
}

export function shiftDate(date, dayCount) {
  const instant = parseAtLocalNoon(date);
  instant.setDate(instant.getDate() + dayCount);
  const parts = [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()];
  return parts.map((part) => String(part).padStart(2, "0")).join("-");
}

export function listExpectedWeekDates(date, weekStart) {
  const firstWeekday = weekStart === "monday" ? 1 : 0;
  let start = date;
  while (parseAtLocalNoon(start).getDay() !== firstWeekday) start = shiftDate(start, -1);
  return [0, 1, 2, 3, 4, 5, 6].map((dayCount) => shiftDate(start, dayCount));
}

export function recountMinutes(logs, predicate = (_log) => true) {
  let total = 0;
  for (const log of logs) if (predicate(log)) total += log.minutes;
  return total;
}

function countConsecutiveDays(logs, lastDate) {
  const dates = new Set(logs.map((log) => log.date));
  let dayCount = 0;
  while (dates.has(shiftDate(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

export function recountCurrentStreak(logs, today) {
  return countConsecutiveDays(logs, today) || countConsecutiveDays(logs, shiftDate(today, -1));
}

export function recountLongestStreak(logs) {
  return Math.max(0, ...logs.map((log) => countConsecutiveDays(logs, log.date)));
}
