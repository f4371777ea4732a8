import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { DayDetailScreen } from "../components/day/DayDetailScreen";
import { LogEntryScreen } from "../components/entry/LogEntryScreen";
import { ImportScreen } from "../components/import/ImportScreen";
import { SubjectEditScreen } from "../components/subjects/SubjectEditScreen";
import { useReduceMotion } from "../theme/reduceMotion";
import { renderStackLayout } from "./RouteLayout";
import type { StackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { useNavigationTheme } from "./useNavigationTheme";

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const isMotionReduced = useReduceMotion();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={renderStackLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="tabs" component={TabNavigator} />
        <Stack.Group
          screenOptions={{
            // On iOS, a native modal would cover toasts. On the web, "card" collapses the
            // covered screen, which discards its scroll position.
            presentation: Platform.OS === "web" ? "transparentModal" : "card",
            animation: isMotionReduced ? "none" : "slide_from_bottom",
          }}
        >
          <Stack.Screen name="logEntry" getComponent={() => LogEntryScreen} />
          <Stack.Screen name="dayDetail" getComponent={() => DayDetailScreen} />
          <Stack.Screen name="subjectEdit" getComponent={() => SubjectEditScreen} />
          <Stack.Screen name="import" getComponent={() => ImportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
