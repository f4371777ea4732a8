import { formatDuration } from "@minutebook/domain/duration/duration";
import type { WidgetFormatter } from "@minutebook/domain/widget/widgetTimeline";

import type { Translate } from "./createI18n";
import { formatWeekdayInitial } from "./dateLabels";

export function createWidgetFormatter(t: Translate): WidgetFormatter {
  return {
    formatBarLabel: formatWeekdayInitial,
    formatText: ({ weekMinutes, todayMinutes, currentStreak }) => {
      const total = formatDuration(weekMinutes);
      const today = formatDuration(todayMinutes);
      const streak = t("common.dayCount", { count: currentStreak });
      return {
        totalText: total,
        captionText: t("widget.caption"),
        todayText: t("widget.today", { today }),
        streakText: streak,
        spokenText: t("widget.spoken", { total, today, streak }),
      };
    },
  };
}
