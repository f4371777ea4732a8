import { addDays } from "@minutebook/domain/date/calendarDate";
import { DAYS_PER_WEEK } from "@minutebook/domain/date/dateRange";
import { createLogIndex, createPartialLogIndex } from "@minutebook/domain/log/logIndex";
import {
  type Database,
  type OpenDatabase,
  UnsupportedSchemaError,
} from "@minutebook/platform/database";
import type { StoreApi } from "zustand/vanilla";

import type { WriteResult, WriteTask } from "./actionContext";
import type { AppState } from "./appState";

type DatabaseQueue = {
  /** Opens the database and fills the store. A failure sets `loadStatus`; call again to retry. */
  loadData(): Promise<void>;
  enqueueWrite(task: WriteTask): Promise<WriteResult>;
};

/** Owns the single database connection and serializes all access to it. */
export function createDatabaseQueue(
  store: StoreApi<AppState>,
  openDatabase: OpenDatabase,
): DatabaseQueue {
  let database: Database | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  /** `job` must not reject. */
  function enqueueJob<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(job);
    queueTail = result;
    return result;
  }

  async function runLoad(): Promise<void> {
    try {
      store.setState({ loadStatus: "loading" });
      database ??= await openDatabase();

      // Home renders from the recent logs, so startup time is independent of the log count.
      const recentStart = addDays(store.getState().today, -2 * DAYS_PER_WEEK);
      const { subjects, settings, recentLogs, studyDates } =
        await database.readStartupData(recentStart);
      const logIndex = createPartialLogIndex(recentLogs, studyDates);
      store.setState({ loadStatus: "partial", subjects, settings, logIndex });

      const logs = await database.readAllLogs();
      store.setState({ loadStatus: "complete", logIndex: createLogIndex(logs) });
    } catch (error) {
      console.error("Database load failed", error);
      store.setState({
        loadStatus: error instanceof UnsupportedSchemaError ? "unsupportedSchema" : "unreadable",
      });
    }
  }

  async function runWrite(task: WriteTask): Promise<WriteResult> {
    const state = store.getState();
    if (!database || state.loadStatus !== "complete") return { status: "failed" };
    try {
      const outcome = await task(state, database);
      if ("violation" in outcome) return { status: "rejected", violation: outcome.violation };
      store.setState(outcome.changes);
      return { status: "saved" };
    } catch (error) {
      console.error("Database write failed", error);
      return { status: "failed" };
    }
  }

  return {
    loadData: () => enqueueJob(runLoad),
    enqueueWrite: (task) => enqueueJob(() => runWrite(task)),
  };
}
