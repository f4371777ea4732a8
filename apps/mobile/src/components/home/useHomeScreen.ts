import { getWeekRange, shiftWeek } from "@minutebook/domain/date/dateRange";
import { listDays } from "@minutebook/domain/log/logIndex";
import { getLoggableRange } from "@minutebook/domain/log/logRules";
import { type RankingEntry, rankSubjects } from "@minutebook/domain/stats/ranking";
import { getDayMinutes, getRangeMinutes } from "@minutebook/domain/stats/totals";
import { useEffect } from "react";

import type { TabScreenProps } from "../../navigation/routes";
import { useActions, useAppState } from "../../store/storeContext";
import { type Pager, usePager } from "../calendar/usePager";

const TOP_SUBJECT_COUNT = 3;

export type WeekTotals = { weekMinutes: number; previousWeekMinutes: number; todayMinutes: number };

type HomeModel = {
  pager: Pager;
  hasSubjects: boolean;
  isWeekLoaded: boolean;
  totals: WeekTotals;
  topSubjects: RankingEntry[];
};

export function useHomeScreen(navigation: TabScreenProps<"home">["navigation"]): HomeModel {
  const { subscribeToWidgetTaps } = useActions();
  const { logIndex, subjects, settings, today, loadStatus } = useAppState((state) => state);
  const pager = usePager(getLoggableRange(today), (date) => getWeekRange(date, settings.weekStart));
  const { page: week, showLatest } = pager;

  useEffect(
    () =>
      subscribeToWidgetTaps(() => {
        showLatest();
        // A form with unsaved changes intercepts this action and asks before closing.
        navigation.popTo("tabs", { screen: "home" });
      }),
    [subscribeToWidgetTaps, showLatest, navigation],
  );

  return {
    pager,
    hasSubjects: subjects.length > 0,
    isWeekLoaded: loadStatus === "complete" || !pager.hasNext,
    totals: {
      weekMinutes: getRangeMinutes(logIndex, week),
      previousWeekMinutes: getRangeMinutes(logIndex, shiftWeek(week, -1)),
      todayMinutes: getDayMinutes(logIndex, today),
    },
    topSubjects: rankSubjects(subjects, listDays(logIndex, week)).slice(0, TOP_SUBJECT_COUNT),
  };
}
