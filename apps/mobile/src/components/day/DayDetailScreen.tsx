import { findDay } from "@minutebook/domain/log/logIndex";
import { isLoggableDate } from "@minutebook/domain/log/logRules";
import { formatFullDate, formatRelativeDate } from "@minutebook/i18n/dateLabels";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import type { StackScreenProps } from "../../navigation/routes";
import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { LogRow } from "../common/LogRow";
import { LogTimeButton } from "../common/LogTimeButton";
import { ModalScreen } from "../common/ModalScreen";
import { ScreenFooter } from "../common/Screen";
import { Text } from "../common/Text";
import { TotalDuration } from "../common/TotalDuration";

export function DayDetailScreen({ route }: StackScreenProps<"dayDetail">): ReactNode {
  const { t } = useTranslation();
  const { date } = route.params;
  const today = useAppState((state) => state.today);
  const day = useAppState((state) => findDay(state.logIndex, date));
  const logs = day?.logs ?? [];

  return (
    <ModalScreen title={formatRelativeDate(t, date, today)}>
      <FlatList
        data={logs}
        contentContainerClassName="grow px-4 pb-4"
        renderItem={({ item, index }) => (
          <LogRow
            log={item}
            isFirst={index === 0}
            isLast={index === logs.length - 1}
            testID={testIds.day.row}
          />
        )}
        ListHeaderComponent={
          <Card className="mb-3 px-4 py-3">
            <TotalDuration
              minutes={day?.minutes ?? 0}
              variant="displaySmall"
              testID={testIds.day.total}
            />
            <Text variant="caption" tone="muted">
              {formatFullDate(date)} · {t("common.logCount", { count: logs.length })}
            </Text>
          </Card>
        }
        ListEmptyComponent={
          <EmptyState
            icon={NotebookPen}
            title={t("history.emptyDay")}
            hint={t("history.emptyDayHint")}
          />
        }
      />
      {isLoggableDate(date, today) && (
        <ScreenFooter>
          <LogTimeButton date={date} testID={testIds.day.add} />
        </ScreenFooter>
      )}
    </ModalScreen>
  );
}
