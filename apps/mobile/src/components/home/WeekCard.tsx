import type { DateRange } from "@minutebook/domain/date/dateRange";
import { formatDuration } from "@minutebook/domain/duration/duration";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { testIds } from "../../testing/testIds";
import { WeekChart } from "../charts/WeekChart";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { TotalDuration } from "../common/TotalDuration";
import type { WeekTotals } from "./useHomeScreen";

type WeekCardProps = { week: DateRange; isCurrentWeek: boolean; totals: WeekTotals };

export function WeekCard({ week, isCurrentWeek, totals }: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const today = formatDuration(totals.todayMinutes);
  const previous = formatDuration(totals.previousWeekMinutes);

  return (
    <Card className="px-4 py-3">
      <TotalDuration minutes={totals.weekMinutes} variant="display" testID={testIds.home.total} />
      <Text variant="caption" tone="muted" testID={testIds.home.summary}>
        {isCurrentWeek
          ? t("home.currentSummary", { today, previous })
          : t("home.pastSummary", { previous })}
      </Text>
      <WeekChart week={week} maxBarHeight={124} />
    </Card>
  );
}
