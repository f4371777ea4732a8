import type { RuleViolation } from "@minutebook/domain/validation/errorCodes";
import type { Database } from "@minutebook/platform/database";

import type { AppState, StoredData } from "./appState";

export type WriteResult =
  { status: "saved" } | { status: "rejected"; violation: RuleViolation } | { status: "failed" };

/** Validates against `state`, commits to `database`, and returns the state changes. */
export type WriteTask = (
  state: AppState,
  database: Database,
) => Promise<{ changes: Partial<StoredData> } | { violation: RuleViolation }>;

export type ActionContext = {
  /** Runs `task` after all earlier writes. Never rejects. */
  enqueueWrite(task: WriteTask): Promise<WriteResult>;
  getState(): AppState;
  /** Returns UUIDs in ascending order. */
  createId(): string;
  /** Returns the current time as an ISO 8601 instant. */
  getTimestamp(): string;
};
