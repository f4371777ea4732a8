import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TabScreenProps } from "../../navigation/routes";
import { testIds } from "../../testing/testIds";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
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
  const { t } = useTranslation();
  const { pager, hasSubjects, isWeekLoaded, totals, topSubjects } = useHomeScreen(navigation);
  if (!hasSubjects) return <WelcomeScreen />;

  const isCurrentWeek = !pager.hasNext;
  return (
    <Screen>
      <WeekHeader pager={pager} />
      {isWeekLoaded ? (
        <ScreenBody>
          <WeekCard week={pager.page} isCurrentWeek={isCurrentWeek} totals={totals} />
          <StreakCards />
          {topSubjects.length > 0 ? (
            <TopSubjects entries={topSubjects} />
          ) : (
            <Card>
              <EmptyState
                icon={NotebookPen}
                title={t("home.emptyWeek")}
                hint={t(isCurrentWeek ? "home.emptyWeekHint" : "home.emptyPastWeekHint")}
              />
            </Card>
          )}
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
