import type { DateRange } from "@minutebook/domain/date/dateRange";
import { formatDuration } from "@minutebook/domain/duration/duration";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { testIds } from "../../testing/testIds";
import { WeekChart } from "../charts/WeekChart";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Text } from "../common/Text";
import { TotalDuration } from "../common/TotalDuration";
import type { WeekTotals } from "./useHomeScreen";

const MAX_BAR_HEIGHT = 124;

type WeekCardProps = { week: DateRange; isCurrentWeek: boolean; totals: WeekTotals };

export function WeekCard({ week, isCurrentWeek, totals }: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const today = formatDuration(totals.todayMinutes);
  const isEmpty = totals.weekMinutes === 0;
  const previous = formatDuration(totals.previousWeekMinutes);

  return (
    <Card className="px-4 py-3">
      <TotalDuration minutes={totals.weekMinutes} variant="display" testID={testIds.home.total} />
      <Text variant="caption" tone="muted" testID={testIds.home.summary}>
        {isCurrentWeek
          ? t("home.currentSummary", { today, previous })
          : t("home.pastSummary", { previous })}
      </Text>
      {isEmpty && (
        <View className="-mb-8">
          <EmptyState
            icon={NotebookPen}
            title={t("home.emptyWeek")}
            hint={t(isCurrentWeek ? "home.emptyWeekHint" : "home.emptyPastWeekHint")}
          />
        </View>
      )}
      <WeekChart week={week} maxBarHeight={isEmpty ? 0 : MAX_BAR_HEIGHT} />
    </Card>
  );
}
