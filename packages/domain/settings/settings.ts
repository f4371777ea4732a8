import type { WeekStart } from "../date/dateRange";

export type Settings = {
  weekStart: WeekStart;
  /** ISO 8601 instant. */
  lastExportAt: string | null;
};

export const DEFAULT_SETTINGS: Settings = { weekStart: "monday", lastExportAt: null };
