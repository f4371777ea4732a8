import { containsDate, shiftWeek } from "@minutebook/domain/date/dateRange";
import { formatDateRange } from "@minutebook/i18n/dateLabels";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { PagerArrows } from "../calendar/PagerArrows";
import type { Pager } from "../calendar/usePager";
import { Chip } from "../common/Chip";

export function WeekHeader({ pager }: { pager: Pager }): ReactNode {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);

  function formatWeekLabel(): string {
    const range = formatDateRange(pager.page, today);
    if (containsDate(pager.page, today)) return t("home.thisWeek", { range });
    if (containsDate(shiftWeek(pager.page, 1), today)) return t("home.lastWeek", { range });
    return range;
  }

  const label = formatWeekLabel();
  return (
    <View className="flex-row items-center gap-1 px-3 py-2">
      <PagerArrows
        pager={pager}
        unit="Week"
        previousTestId={testIds.home.previousWeek}
        nextTestId={testIds.home.nextWeek}
      >
        <View role="heading" aria-level={1} className="flex-1 items-center">
          <Chip
            isFilled
            label={label}
            aria-label={pager.hasNext ? t("home.returnToThisWeek", { week: label }) : label}
            onPress={pager.showLatest}
            testID={testIds.home.week}
          />
        </View>
      </PagerArrows>
    </View>
  );
}
