import type { ReactNode } from "react";

import type { TabScreenProps } from "../../navigation/routes";
import { testIds } from "../../testing/testIds";
import { LoadingView } from "../common/LoadingView";
import { LogTimeButton } from "../common/LogTimeButton";
import { Screen, ScreenBody, ScreenFooter } from "../common/Screen";
import { StreakCards } from "./StreakCards";
import { TopSubjects } from "./TopSubjects";
import { useHomeScreen } from "./useHomeScreen";
import { WeekCard } from "./WeekCard";
import { WeekHeader } from "./WeekHeader";
import { WelcomeScreen } from "./WelcomeScreen";

export function HomeScreen({ navigation }: TabScreenProps<"home">): ReactNode {
  const { pager, hasSubjects, isWeekLoaded, totals, topSubjects } = useHomeScreen(navigation);
  if (!hasSubjects) return <WelcomeScreen />;

  return (
    <Screen>
      <WeekHeader pager={pager} />
      {isWeekLoaded ? (
        <ScreenBody>
          <WeekCard week={pager.page} isCurrentWeek={!pager.hasNext} totals={totals} />
          <StreakCards />
          {topSubjects.length > 0 && <TopSubjects entries={topSubjects} />}
        </ScreenBody>
      ) : (
        <LoadingView />
      )}
      <ScreenFooter>
        <LogTimeButton testID={testIds.home.log} />
      </ScreenFooter>
    </Screen>
  );
}
