import { addDays, type CalendarDate, toDayNumber } from "@minutebook/domain/date/calendarDate";
import { MIN_LOG_DATE } from "@minutebook/domain/log/logRules";
import { MINUTES_PER_DAY } from "@minutebook/domain/log/minutes";
import type { StudyLog } from "@minutebook/domain/log/studyLog";
import { pickNextColor } from "@minutebook/domain/subject/palette";
import type { Subject } from "@minutebook/domain/subject/subject";
import type { RecordBatch } from "@minutebook/platform/database";

import { SAMPLE_SUBJECTS } from "./sampleSubjects";

const DAYS_PER_YEAR = 365;
const REST_DAY_PROBABILITY = 0.14;
/** The most recent days all have logs, so the sample has a current streak. */
const CURRENT_STREAK_DAYS = 12;
/** Archived subjects have no logs in this many recent days. */
const ARCHIVED_DAYS = 90;
const LOGS_PER_DAY = [1, 2, 2, 3, 3, 4];
const DURATIONS = [15, 20, 25, 30, 30, 40, 45, 45, 50, 60, 75, 90];

type SampleOptions = {
  today: CalendarDate;
  /** When absent, the sample covers one year. */
  logCount?: number;
  seed?: number;
};

/** A Park-Miller generator of values in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Deterministic, so that a repeated fill updates the same rows. */
function buildUuid(sequence: number): string {
  return `00000000-0000-7000-8000-${String(sequence).padStart(12, "0")}`;
}

function buildSubjects(createdAt: string): Subject[] {
  const subjects: Subject[] = [];
  for (const [sortOrder, { name, emoji, archived = false }] of SAMPLE_SUBJECTS.entries()) {
    const color = pickNextColor(subjects);
    subjects.push({
      id: buildUuid(sortOrder),
      name,
      emoji,
      color,
      archived,
      sortOrder,
      createdAt,
      updatedAt: createdAt,
    });
  }
  return subjects;
}

/** Generates logs backwards from `today`. Counts that exceed the valid date range get denser days. */
export function generateSampleData({
  today,
  logCount,
  seed = 20_260_610,
}: SampleOptions): RecordBatch {
  const getRandom = createRandom(seed);
  const pickRandom = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(getRandom() * items.length)] as Item;
  const allChoices = SAMPLE_SUBJECTS.flatMap((subject, index) =>
    Array.from({ length: subject.weight }, () => ({ ...subject, id: buildUuid(index) })),
  );
  const activeChoices = allChoices.filter(({ archived }) => !archived);
  const dayCount =
    logCount === undefined ? DAYS_PER_YEAR : toDayNumber(today) - toDayNumber(MIN_LOG_DATE);
  const density = Math.ceil((logCount ?? 1) / (dayCount * 2));
  const logs: Omit<StudyLog, "id">[] = [];

  for (let age = 0; age < dayCount && logs.length < (logCount ?? Infinity); age += 1) {
    if (age >= CURRENT_STREAK_DAYS && getRandom() < REST_DAY_PROBABILITY) continue;
    const date = addDays(today, -age);
    // The start of the date in the earliest time zone, so a log typed today is always newer.
    const createdAt = `${addDays(date, -1)}T10:00:00.000Z`;
    const dayLogCount = pickRandom(LOGS_PER_DAY) * density;
    for (let index = 0; index < dayLogCount; index += 1) {
      const subject = pickRandom(age < ARCHIVED_DAYS ? activeChoices : allChoices);
      const minutes = Math.min(
        Math.ceil(pickRandom(DURATIONS) / Math.sqrt(density)),
        Math.floor(MINUTES_PER_DAY / dayLogCount),
      );
      const note = getRandom() < 0.5 ? pickRandom(subject.notes) : null;
      logs.push({ subjectId: subject.id, minutes, date, note, createdAt, updatedAt: createdAt });
    }
  }

  const subjects = buildSubjects(`${MIN_LOG_DATE}T00:00:00.000Z`);
  const oldestFirst = logs.slice(0, logCount).reverse();
  return {
    subjects,
    logs: oldestFirst.map((log, index) => ({ id: buildUuid(subjects.length + index), ...log })),
  };
}
