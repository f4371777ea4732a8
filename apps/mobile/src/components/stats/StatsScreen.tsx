import {
  getPeriodRange,
  STATS_PERIODS,
  type StatsPeriod,
} from "@minutebook/domain/stats/statsPeriod";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Screen, ScreenBody, ScreenHeader } from "../common/Screen";
import { SegmentedControl } from "../common/SegmentedControl";
import { RankingCard } from "./RankingCard";
import { StudyCalendar } from "./StudyCalendar";
import { WeekChartCard } from "./WeekChartCard";

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const { logIndex, today, settings } = useAppState((state) => state);
  const [period, setPeriod] = useState<StatsPeriod>("thisWeek");
  const range = getPeriodRange(period, { logIndex, today, weekStart: settings.weekStart });

  return (
    <Screen>
      <ScreenHeader title={t("common.tabs.stats")} />
      <ScreenBody>
        <SegmentedControl
          label={t("stats.period")}
          values={STATS_PERIODS}
          selectedValue={period}
          getLabel={(value) => t(`stats.periods.${value}`)}
          getTestId={testIds.stats.getRangeId}
          onSelect={setPeriod}
        />
        <RankingCard period={period} range={range} />
        <WeekChartCard key={period} range={range} />
        <StudyCalendar />
      </ScreenBody>
    </Screen>
  );
}
