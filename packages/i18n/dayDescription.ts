import { formatDuration } from "@minutebook/domain/duration/duration";
import type { ChartDay } from "@minutebook/domain/stats/weekChart";

import type { Translate } from "./createI18n";
import { formatFullDate } from "./dateLabels";

/** Returns the screen reader label of a day: its date, total and subjects. */
export function describeDay(t: Translate, { date, minutes, segments }: ChartDay): string {
  const total = minutes > 0 ? formatDuration(minutes) : t("common.noStudy");
  const subjectTotals = segments.map(
    (segment) => `${segment.subject.name} ${formatDuration(segment.minutes)}`,
  );
  return [`${formatFullDate(date)}: ${total}`, ...subjectTotals].join(". ");
}
