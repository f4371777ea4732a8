import type { CalendarDate } from "@minutebook/domain/date/calendarDate";
import type { StudyLog } from "@minutebook/domain/log/studyLog";
import type { ProgressListener } from "@minutebook/platform/database";

import { queryJson, queryRow, type SqlConnection } from "./sqlConnection";

// Rows cross the native boundary as one JSON value per page, which is much faster
// than row by row. Paging bounds the time that one parse blocks the JS thread.
const PAGE_ROW_COUNT = 2000;

const LOGS_AS_JSON = `json_group_array(json_object(
  'id', id, 'subjectId', subject_id, 'minutes', minutes, 'date', date, 'note', note,
  'createdAt', created_at, 'updatedAt', updated_at
))`;

const SELECT_LOGS_SINCE = `SELECT ${LOGS_AS_JSON} AS json FROM study_logs WHERE date >= ?`;

const SELECT_LOG_PAGE = `
SELECT ${LOGS_AS_JSON} AS json, max(row_id) AS lastRowId
FROM (SELECT rowid AS row_id, * FROM study_logs WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROW_COUNT})`;

const SELECT_STUDY_DATES = `
SELECT json_group_array(date ORDER BY date) AS json FROM (SELECT DISTINCT date FROM study_logs)`;

// "WHERE true" disambiguates ON CONFLICT from a join constraint.
const UPSERT_LOGS = `
INSERT INTO study_logs (id, subject_id, minutes, date, note, created_at, updated_at)
SELECT value ->> 'id', value ->> 'subjectId', value ->> 'minutes', value ->> 'date',
  value ->> 'note', value ->> 'createdAt', value ->> 'updatedAt'
FROM json_each(?) WHERE true
ON CONFLICT (id) DO UPDATE SET
  subject_id = excluded.subject_id, minutes = excluded.minutes, date = excluded.date,
  note = excluded.note, updated_at = excluded.updated_at`;

type LogPage = { json: string; lastRowId: number | null };

export function selectLogsSince(
  connection: SqlConnection,
  startDate: CalendarDate,
): Promise<StudyLog[]> {
  return queryJson(connection, SELECT_LOGS_SINCE, [startDate]);
}

export function selectStudyDates(connection: SqlConnection): Promise<CalendarDate[]> {
  return queryJson(connection, SELECT_STUDY_DATES);
}

export async function selectAllLogs(connection: SqlConnection): Promise<StudyLog[]> {
  const logs: StudyLog[] = [];
  let lastRowId: number | null = 0;
  while (lastRowId !== null) {
    const page: LogPage = await queryRow(connection, SELECT_LOG_PAGE, [lastRowId]);
    logs.push(...JSON.parse(page.json));
    lastRowId = page.lastRowId;
  }
  return logs;
}

export async function upsertLogs(
  connection: SqlConnection,
  logs: readonly StudyLog[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < logs.length; offset += PAGE_ROW_COUNT) {
    const page = logs.slice(offset, offset + PAGE_ROW_COUNT);
    await connection.runAsync(UPSERT_LOGS, [JSON.stringify(page)]);
    onProgress?.(offset + page.length);
  }
}

export async function deleteLog(connection: SqlConnection, logId: string): Promise<void> {
  await connection.runAsync("DELETE FROM study_logs WHERE id = ?", [logId]);
}
