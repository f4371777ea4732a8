import { formatDuration } from "@minutebook/domain/duration/duration";
import type { RankingEntry } from "@minutebook/domain/stats/ranking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../common/ProgressBar";
import { SubjectBadge } from "../common/SubjectBadge";
import { Text } from "../common/Text";

export function RankingRow({ subject, minutes, percent }: RankingEntry): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 py-1.5">
      <SubjectBadge subject={subject} size={36} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong" className="max-w-full">
            {subject.name}
            {subject.archived && (
              <Text variant="caption" tone="muted">{` · ${t("common.archived")}`}</Text>
            )}
          </Text>
          <View className="max-w-full grow flex-row flex-wrap items-baseline justify-end gap-x-2">
            <Text variant="control">{formatDuration(minutes)}</Text>
            <Text variant="caption" tone="muted" className="min-w-9 text-right">
              {percent}%
            </Text>
          </View>
        </View>
        <ProgressBar percent={percent} color={subject.color} />
      </View>
    </View>
  );
}
