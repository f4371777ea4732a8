import { useIsFocused, useNavigationState } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { LoadingView } from "../components/common/LoadingView";
import { PausableStore } from "../store/PausableStore";
import { useAppState } from "../store/storeContext";

/** Routes that render before every log has loaded. */
const STARTUP_ROUTES = ["tabs", "home"];

type RouteLayoutProps = { route: { name: string }; children: ReactNode };

function RouteLayout({ route, children }: RouteLayoutProps): ReactNode {
  const isFocused = useIsFocused();
  const isReady = useAppState(
    (state) => state.loadStatus === "complete" || STARTUP_ROUTES.includes(route.name),
  );
  // Native navigators remove covered routes from the focus order; the web navigators do not.
  return (
    <View className={`flex-1 bg-page ${isFocused ? "" : "web:invisible"}`}>
      {isReady ? children : <LoadingView />}
    </View>
  );
}

/** Unselected tabs stay mounted. Pausing them keeps their renders off the path of a save. */
function TabLayout(props: RouteLayoutProps): ReactNode {
  const isSelected = useNavigationState(
    (state) => state.routes[state.index]?.name === props.route.name,
  );
  return (
    <PausableStore isPaused={!isSelected}>
      <RouteLayout {...props} />
    </PausableStore>
  );
}

export function renderStackLayout(props: RouteLayoutProps): ReactElement {
  return <RouteLayout {...props} />;
}

export function renderTabLayout(props: RouteLayoutProps): ReactElement {
  return <TabLayout {...props} />;
}
