import { foldCase } from "../text/normalize";
import { DURATION_UNITS, type DurationUnit } from "./durationCell";

const NAMES_BY_UNIT: Record<DurationUnit, string[]> = {
  minutes: [
    "minutes",
    "minute",
    "mins",
    "min",
    "duration minutes",
    "duration min",
    "duration mins",
    "time minutes",
    "time min",
    "time mins",
    "minutes studied",
    "study minutes",
  ],
  seconds: ["seconds", "secs", "duration seconds", "duration sec", "duration s"],
  hours: [
    "hours",
    "hour",
    "hrs",
    "duration h",
    "duration hours",
    "duration decimal",
    "time h",
    "time hours",
    "time decimal",
    "hours studied",
    "study hours",
  ],
};

/** Recognized header names, most specific first. "time" is absent: it can be a time of day. */
const NAMES_BY_ROLE = {
  date: [
    "date",
    "start date",
    "study date",
    "time started",
    "started at",
    "started",
    "day",
    "start",
    "start time",
    "timestamp",
  ],
  duration: [
    ...Object.values(NAMES_BY_UNIT).flat(),
    "duration",
    "time spent",
    "study time",
    "time studied",
    "length",
  ],
  subject: [
    "subject",
    "subject name",
    "course",
    "class",
    "module",
    "project",
    "project name",
    "activity name",
    "activity",
    "topic",
    "category",
  ],
  note: ["note", "notes", "description", "comment", "comments", "memo", "details", "remarks"],
  emoji: ["emoji", "icon"],
};

type ColumnRole = keyof typeof NAMES_BY_ROLE;

/** Zero-based column indexes. */
export type ColumnMap = Partial<Record<ColumnRole, number>>;

/** "Duration (h)" and "duration_h" both become "duration h". */
function normalizeHeader(cell: string): string {
  return foldCase(cell)
    .replace(/[\s_()[\]:.,-]+/g, " ")
    .trim();
}

export function matchColumns(headerCells: readonly string[]): ColumnMap {
  const headerNames = headerCells.map(normalizeHeader);
  const entries = Object.entries(NAMES_BY_ROLE).flatMap(([role, names]) => {
    const name = names.find((candidate) => headerNames.includes(candidate));
    return name ? [[role, headerNames.indexOf(name)]] : [];
  });
  const columns: ColumnMap = Object.fromEntries(entries);

  const hasUnitColumn = (unit: DurationUnit): boolean =>
    NAMES_BY_UNIT[unit].some((name) => headerNames.includes(name));
  // With both, the minutes column can be the whole duration or only its remainder.
  if (hasUnitColumn("hours") && hasUnitColumn("minutes"))
    return { ...columns, duration: undefined };
  return columns;
}

export function findHeaderUnit(headerCell: string): DurationUnit | undefined {
  const name = normalizeHeader(headerCell);
  return DURATION_UNITS.find((unit) => NAMES_BY_UNIT[unit].includes(name));
}
