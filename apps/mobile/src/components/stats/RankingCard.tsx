import { clampDate, type DateRange } from "@minutebook/domain/date/dateRange";
import { formatDuration } from "@minutebook/domain/duration/duration";
import { listDays, sumMinutes } from "@minutebook/domain/log/logIndex";
import { rankSubjects } from "@minutebook/domain/stats/ranking";
import type { StatsPeriod } from "@minutebook/domain/stats/statsPeriod";
import { getAverageMinutes } from "@minutebook/domain/stats/totals";
import { useNavigation } from "@react-navigation/native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { RankingRow } from "../charts/RankingRow";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { LogTimeButton } from "../common/LogTimeButton";
import { Text } from "../common/Text";
import { TotalDuration } from "../common/TotalDuration";

type RankingCardProps = { period: StatsPeriod; range: DateRange };

export function RankingCard({ period, range }: RankingCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logIndex, subjects, today } = useAppState((state) => state);
  const days = listDays(logIndex, range);

  function showSubjectHistory(subjectId: string): void {
    navigation.navigate("tabs", { screen: "history", params: { subjectId } });
  }

  return (
    <Card className="px-4 py-3">
      <TotalDuration
        minutes={sumMinutes(days)}
        variant="displaySmall"
        testID={testIds.stats.total}
      />
      {days.length > 0 ? (
        <Text variant="caption" tone="muted" className="mb-1.5" testID={testIds.stats.summary}>
          {t("stats.summary", {
            count: days.length,
            average: formatDuration(getAverageMinutes(days)),
          })}
        </Text>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t(`stats.empty.${period}`)}
          hint={t("stats.emptyHint")}
        >
          <LogTimeButton date={clampDate(today, range)} />
        </EmptyState>
      )}
      {rankSubjects(subjects, days).map((entry) => (
        <Pressable
          key={entry.subject.id}
          role="button"
          accessibilityHint={t("stats.showLogs")}
          onPress={() => showSubjectHistory(entry.subject.id)}
          testID={testIds.stats.row}
          className="active:opacity-60"
        >
          <RankingRow {...entry} />
        </Pressable>
      ))}
    </Card>
  );
}
