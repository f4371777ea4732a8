import { getWeekRange } from "@minutebook/domain/date/dateRange";
import { getAllTimeRange } from "@minutebook/domain/stats/statsPeriod";
import { getCalendarPage } from "@minutebook/domain/stats/studyCalendar";
import { getDayMinutes } from "@minutebook/domain/stats/totals";
import { formatDateRange } from "@minutebook/i18n/dateLabels";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../store/storeContext";
import { CalendarGrid } from "../calendar/CalendarGrid";
import { usePager } from "../calendar/usePager";
import { IntensityLegend } from "./IntensityLegend";
import { PagedCard } from "./PagedCard";
import { StudyDayCell } from "./StudyDayCell";

export const StudyCalendar = memo(function StudyCalendar(): ReactNode {
  const { t } = useTranslation();
  const logIndex = useAppState((state) => state.logIndex);
  const today = useAppState((state) => state.today);
  const weekStart = useAppState((state) => state.settings.weekStart);
  const bounds = { start: getAllTimeRange(logIndex, today).start, end: today };
  const pager = usePager(bounds, (date) => getCalendarPage(date, getWeekRange(today, weekStart)));

  return (
    <PagedCard
      pager={pager}
      unit="Weeks"
      title={t("stats.studyDays")}
      subtitle={formatDateRange(pager.page, today)}
    >
      <CalendarGrid
        range={pager.page}
        renderDay={(date) => (
          <StudyDayCell date={date} minutes={getDayMinutes(logIndex, date)} today={today} />
        )}
      />
      <IntensityLegend />
    </PagedCard>
  );
});
