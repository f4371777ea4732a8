import { addDays, type CalendarDate } from "../date/calendarDate";
import { listDays } from "../log/logIndex";
import { getBarRatio } from "../stats/weekChart";
import { buildWidgetSnapshot, type WidgetSnapshot, type WidgetSource } from "./widgetSnapshot";

/** Bounds the timeline when a wrong device clock has dated a log far in the future. */
const MAX_LOOKAHEAD_DAYS = 31;
const MIN_BAR_PERCENT = 12;

type WidgetText = {
  totalText: string;
  captionText: string;
  todayText: string;
  streakText: string;
  spokenText: string;
};

export type WidgetBar = {
  label: string;
  /** 0 for a day without logs, otherwise `MIN_BAR_PERCENT` to 100. */
  heightPercent: number;
  isToday: boolean;
};

/** The native widgets select the entry for the local date and draw it as it is. */
export type WidgetEntry = WidgetSnapshot & WidgetText & { date: CalendarDate; bars: WidgetBar[] };

export type WidgetFormatter = {
  formatText(snapshot: WidgetSnapshot): WidgetText;
  formatBarLabel(date: CalendarDate): string;
};

function buildEntry(
  source: WidgetSource,
  date: CalendarDate,
  formatter: WidgetFormatter,
): WidgetEntry {
  const snapshot = buildWidgetSnapshot(source, date);
  const bars = snapshot.dailyMinutes.map((minutes, index) => {
    const barDate = addDays(snapshot.weekStartDate, index);
    const percent = Math.round(getBarRatio(minutes, snapshot.dailyMinutes) * 100);
    return {
      label: formatter.formatBarLabel(barDate),
      heightPercent: minutes === 0 ? 0 : Math.max(percent, MIN_BAR_PERCENT),
      isToday: barDate === date,
    };
  });
  return { date, ...snapshot, ...formatter.formatText(snapshot), bars };
}

/**
 * Returns one entry per date, from yesterday (for westward time zone changes)
 * through the first date from which every figure stays zero.
 */
export function buildWidgetTimeline(
  source: WidgetSource,
  today: CalendarDate,
  formatter: WidgetFormatter,
): WidgetEntry[] {
  const lookaheadEnd = addDays(today, MAX_LOOKAHEAD_DAYS);
  const isFinalEntry = ({ date, weekMinutes, currentStreak }: WidgetEntry): boolean => {
    const hasLaterLogs = listDays(source.logIndex, { start: date, end: lookaheadEnd }).length > 0;
    return date >= today && weekMinutes === 0 && currentStreak === 0 && !hasLaterLogs;
  };

  let entry = buildEntry(source, addDays(today, -1), formatter);
  const entries = [entry];
  while (!isFinalEntry(entry)) {
    entry = buildEntry(source, addDays(entry.date, 1), formatter);
    entries.push(entry);
  }
  return entries;
}
