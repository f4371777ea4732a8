import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "../../theme/useColors";

export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-1 items-center justify-center">
      <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
    </View>
  );
}
