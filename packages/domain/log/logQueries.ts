import type { LogIndex } from "./logIndex";
import { compareByCreation, type StudyLog } from "./studyLog";

/** Returns the most recently created log of any subject in `subjectIds`, whatever its date. */
export function findLatestLog(
  logIndex: LogIndex,
  subjectIds: readonly string[],
): StudyLog | undefined {
  const subjectIdSet = new Set(subjectIds);
  let latestLog: StudyLog | undefined;
  for (const day of logIndex.days) {
    const log = day.logs.findLast(({ subjectId }) => subjectIdSet.has(subjectId));
    if (log && (!latestLog || compareByCreation(log, latestLog) > 0)) latestLog = log;
  }
  return latestLog;
}

export function countLogs(logIndex: LogIndex): number {
  return logIndex.days.reduce((logCount, day) => logCount + day.logs.length, 0);
}

export function countSubjectLogs(logIndex: LogIndex, subjectId: string): number {
  return logIndex.days.reduce(
    (logCount, day) => logCount + day.logs.filter((log) => log.subjectId === subjectId).length,
    0,
  );
}
