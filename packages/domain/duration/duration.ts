export const MINUTES_PER_HOUR = 60;

type DurationPart = { value: string; unit: "h" | "min" };

function splitHours(minutes: number): { hours: string; remainder: string } {
  return {
    hours: String(Math.floor(minutes / MINUTES_PER_HOUR)),
    remainder: String(minutes % MINUTES_PER_HOUR).padStart(2, "0"),
  };
}

export function getDurationParts(minutes: number): DurationPart[] {
  if (minutes < MINUTES_PER_HOUR) return [{ value: String(minutes), unit: "min" }];
  const { hours, remainder } = splitHours(minutes);
  return [
    { value: hours, unit: "h" },
    { value: remainder, unit: "min" },
  ];
}

/** Formats `minutes` as "45 min" or "2 h 05 min". */
export function formatDuration(minutes: number): string {
  return getDurationParts(minutes)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(" ");
}

/** Formats `minutes` as "0:45" or "2:05", for chart labels. */
export function formatCompactDuration(minutes: number): string {
  const { hours, remainder } = splitHours(minutes);
  return `${hours}:${remainder}`;
}
