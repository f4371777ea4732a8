import type { CalendarDate } from "@minutebook/domain/date/calendarDate";
import { formatDuration } from "@minutebook/domain/duration/duration";
import { formatRelativeDate } from "@minutebook/i18n/dateLabels";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Text } from "../common/Text";

type DayHeaderProps = { date: CalendarDate; minutes: number };

export const DayHeader = memo(function DayHeader({ date, minutes }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      testID={testIds.history.header}
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-3.5 pb-2"
    >
      <Text variant="label" tone="muted">
        {formatRelativeDate(t, date, today)}
      </Text>
      <Text variant="captionStrong" tone="muted">
        {formatDuration(minutes)}
      </Text>
    </View>
  );
});
