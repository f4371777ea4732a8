import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { HistoryScreen } from "../components/history/HistoryScreen";
import { HomeScreen } from "../components/home/HomeScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { StatsScreen } from "../components/stats/StatsScreen";
import { SubjectsScreen } from "../components/subjects/SubjectsScreen";
import { renderTabLayout } from "./RouteLayout";
import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="home" component={HomeScreen} />
      <Tab.Screen name="history" getComponent={() => HistoryScreen} />
      <Tab.Screen name="subjects" getComponent={() => SubjectsScreen} />
      <Tab.Screen name="stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
