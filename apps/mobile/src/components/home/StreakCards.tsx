import { getCurrentStreak, getLongestStreak } from "@minutebook/domain/streak/streak";
import Flame from "lucide-react-native/icons/flame";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Card } from "../common/Card";
import type { IconSource } from "../common/Icon";
import { IconBadge } from "../common/IconBadge";
import { Text } from "../common/Text";

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

type StreakCardProps = { icon: IconSource; label: string; dayCount: number; testID: string };

function StreakCard({ icon, label, dayCount, testID }: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      className="grow basis-[8rem] flex-row items-center gap-2 px-2.5 py-3"
      style={{ minWidth: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? "100%" : 0 }}
    >
      <IconBadge source={icon} size={36} />
      <View className="shrink">
        <Text variant="heading" testID={testID}>
          {t("common.dayCount", { count: dayCount })}
        </Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function StreakCards(): ReactNode {
  const { t } = useTranslation();
  const currentStreak = useAppState((state) =>
    getCurrentStreak(state.logIndex.streaks, state.today),
  );
  const longestStreak = useAppState((state) => getLongestStreak(state.logIndex.streaks));
  return (
    <View className="flex-row flex-wrap gap-3">
      <StreakCard
        icon={Flame}
        label={t("home.currentStreak")}
        dayCount={currentStreak}
        testID={testIds.home.streak}
      />
      <StreakCard
        icon={Trophy}
        label={t("home.longestStreak")}
        dayCount={longestStreak}
        testID={testIds.home.longest}
      />
    </View>
  );
}
