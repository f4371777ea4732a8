import { MINUTES_PER_HOUR } from "@minutebook/domain/duration/duration";
import { getIntensityLevel, INTENSITY_THRESHOLDS } from "@minutebook/domain/stats/studyCalendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../common/Text";

/** Indexed by `getIntensityLevel`. */
export const INTENSITY_CLASSES = [
  "bg-page",
  "bg-intensity1",
  "bg-intensity2",
  "bg-intensity3",
  "bg-intensity4",
];

export function IntensityLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="mt-2 flex-row flex-wrap justify-center gap-x-3">
      {INTENSITY_THRESHOLDS.map((minutes) => (
        <View key={minutes} className="flex-row items-center gap-1">
          <View
            className={`h-3 w-3 rounded-[4px] ${INTENSITY_CLASSES[getIntensityLevel(minutes)]}`}
          />
          <Text variant="micro" tone="muted">
            {minutes < MINUTES_PER_HOUR
              ? t("stats.underOneHour")
              : t("stats.fromHours", { hours: minutes / MINUTES_PER_HOUR })}
          </Text>
        </View>
      ))}
    </View>
  );
}
