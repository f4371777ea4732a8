import type { Subject } from "@minutebook/domain/subject/subject";
import { sortSubjects } from "@minutebook/domain/subject/subjectOrder";

import { queryJson, type SqlConnection } from "./sqlConnection";

const SELECT_SUBJECTS = `
SELECT json_group_array(json_object(
  'id', id, 'name', name, 'emoji', emoji, 'color', color, 'sortOrder', sort_order,
  'archived', json(iif(archived, 'true', 'false')),
  'createdAt', created_at, 'updatedAt', updated_at
)) AS json
FROM subjects`;

// "WHERE true" disambiguates ON CONFLICT from a join constraint.
const UPSERT_SUBJECTS = `
INSERT INTO subjects (id, name, emoji, color, sort_order, archived, created_at, updated_at)
SELECT value ->> 'id', value ->> 'name', value ->> 'emoji', value ->> 'color',
  value ->> 'sortOrder', value ->> 'archived', value ->> 'createdAt', value ->> 'updatedAt'
FROM json_each(?) WHERE true
ON CONFLICT (id) DO UPDATE SET
  name = excluded.name, emoji = excluded.emoji, color = excluded.color,
  sort_order = excluded.sort_order, archived = excluded.archived, updated_at = excluded.updated_at`;

export async function selectSubjects(connection: SqlConnection): Promise<Subject[]> {
  return sortSubjects(await queryJson<Subject[]>(connection, SELECT_SUBJECTS));
}

export async function upsertSubjects(
  connection: SqlConnection,
  subjects: readonly Subject[],
): Promise<void> {
  await connection.runAsync(UPSERT_SUBJECTS, [JSON.stringify(subjects)]);
}

export async function deleteSubject(connection: SqlConnection, subjectId: string): Promise<void> {
  await connection.runAsync("DELETE FROM subjects WHERE id = ?", [subjectId]);
}
