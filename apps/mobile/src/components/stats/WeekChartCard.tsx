import { clampDate, type DateRange, getWeekRange } from "@minutebook/domain/date/dateRange";
import { formatDateRange } from "@minutebook/i18n/dateLabels";
import type { ReactNode } from "react";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { usePager } from "../calendar/usePager";
import { WeekChart } from "../charts/WeekChart";
import { PagedCard } from "./PagedCard";

/** Charts one week at a time, from the weeks of `range` that have started. */
export function WeekChartCard({ range }: { range: DateRange }): ReactNode {
  const today = useAppState((state) => state.today);
  const weekStart = useAppState((state) => state.settings.weekStart);
  const bounds = { start: range.start, end: clampDate(today, range) };
  const pager = usePager(bounds, (date) => getWeekRange(date, weekStart));

  return (
    <PagedCard
      pager={pager}
      unit="Week"
      title={formatDateRange(pager.page, today)}
      titleTestId={testIds.stats.week}
    >
      <WeekChart week={pager.page} maxBarHeight={80} />
    </PagedCard>
  );
}
