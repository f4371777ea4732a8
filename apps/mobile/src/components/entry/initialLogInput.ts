import { findLatestLog } from "@minutebook/domain/log/logQueries";
import type { LogInput } from "@minutebook/domain/log/logSchema";
import type { StudyLog } from "@minutebook/domain/log/studyLog";

import type { StackParams } from "../../navigation/routes";
import type { AppState } from "../../store/appState";

export function toLogInput({ subjectId, minutes, date, note }: StudyLog): LogInput {
  return { subjectId, minutes: String(minutes), date, note: note ?? "" };
}

/** Selects `repeatSubjectId` with its latest minutes, or else the last-used active subject. */
export function buildNewLogInput(
  { subjects, logIndex, today }: AppState,
  { date = today, repeatSubjectId }: StackParams["logEntry"],
): LogInput {
  const repeatedLog = repeatSubjectId ? findLatestLog(logIndex, [repeatSubjectId]) : undefined;
  if (repeatedLog) return { ...toLogInput(repeatedLog), date, note: "" };

  const activeIds = subjects.filter((subject) => !subject.archived).map((subject) => subject.id);
  const subjectId = findLatestLog(logIndex, activeIds)?.subjectId ?? activeIds[0] ?? "";
  return { subjectId, minutes: "", date, note: "" };
}
