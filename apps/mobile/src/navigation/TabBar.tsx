import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import BookOpen from "lucide-react-native/icons/book-open";
import ChartColumn from "lucide-react-native/icons/chart-column";
import House from "lucide-react-native/icons/house";
import List from "lucide-react-native/icons/list";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../components/common/Icon";
import { Text } from "../components/common/Text";
import { testIds } from "../testing/testIds";

const TABS = [
  { name: "home", icon: House },
  { name: "history", icon: List },
  { name: "subjects", icon: BookOpen },
  { name: "stats", icon: ChartColumn },
  { name: "settings", icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const activeName = state.routes[state.index]?.name;

  return (
    <View
      role="navigation"
      className="border-line border-t bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const tone = isActive ? "accent" : "muted";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isActive}
              testID={testIds.tab[name]}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
            >
              <Icon source={icon} size={24} tone={tone} />
              <Text variant={isActive ? "microStrong" : "micro"} tone={tone}>
                {t(`common.tabs.${name}`)}
              </Text>
              <View className={`h-[3px] w-4 rounded-full ${isActive ? "bg-accent" : "bg-card"}`} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
