import { addLog, findLog, type LogIndex, removeLog } from "@minutebook/domain/log/logIndex";
import { validateLog } from "@minutebook/domain/log/logRules";
import type { LogFields, StudyLog } from "@minutebook/domain/log/studyLog";

import type { ActionContext, WriteResult } from "./actionContext";

export type LogActions = {
  createLog(fields: LogFields): Promise<WriteResult>;
  updateLog(logId: string, fields: LogFields): Promise<WriteResult>;
  deleteLog(logId: string): Promise<WriteResult>;
};

function requireLog(logIndex: LogIndex, logId: string): StudyLog {
  const log = findLog(logIndex, logId);
  if (!log) throw new Error(`No log exists with logId=${logId}`);
  return log;
}

export function createLogActions({
  enqueueWrite,
  createId,
  getTimestamp,
}: ActionContext): LogActions {
  return {
    createLog: (fields) =>
      enqueueWrite(async ({ logIndex, today }, database) => {
        const violation = validateLog(fields, { logIndex, today });
        if (violation) return { violation };
        const timestamp = getTimestamp();
        const log = { ...fields, id: createId(), createdAt: timestamp, updatedAt: timestamp };
        await database.upsertLog(log);
        return { changes: { logIndex: addLog(logIndex, log) } };
      }),

    updateLog: (logId, fields) =>
      enqueueWrite(async ({ logIndex, today }, database) => {
        const editedLog = requireLog(logIndex, logId);
        const violation = validateLog(fields, { logIndex, today, editedLog });
        if (violation) return { violation };
        const log = { ...editedLog, ...fields, updatedAt: getTimestamp() };
        await database.upsertLog(log);
        return { changes: { logIndex: addLog(removeLog(logIndex, editedLog), log) } };
      }),

    deleteLog: (logId) =>
      enqueueWrite(async ({ logIndex }, database) => {
        const log = requireLog(logIndex, logId);
        await database.deleteLog(logId);
        return { changes: { logIndex: removeLog(logIndex, log) } };
      }),
  };
}
