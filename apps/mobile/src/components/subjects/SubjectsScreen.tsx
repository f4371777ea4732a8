import { sumMinutesBySubject } from "@minutebook/domain/stats/totals";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import BookOpen from "lucide-react-native/icons/book-open";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";

import type { TabScreenProps } from "../../navigation/routes";
import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Chip } from "../common/Chip";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Screen, ScreenHeader } from "../common/Screen";
import { ArchivedSubjects } from "./ArchivedSubjects";
import { SortableSubjects } from "./SortableSubjects";

export function SubjectsScreen({ navigation }: TabScreenProps<"subjects">): ReactNode {
  const { t } = useTranslation();
  const subjects = useAppState((state) => state.subjects);
  const days = useAppState((state) => state.logIndex.days);
  const minutesBySubject = useMemo(() => sumMinutesBySubject(days), [days]);
  const activeSubjects = useMemo(() => subjects.filter((subject) => !subject.archived), [subjects]);
  const archivedSubjects = subjects.filter((subject) => subject.archived);
  const [hasMoveButtons, setHasMoveButtons] = useState(false);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const emptyKey = archivedSubjects.length > 0 ? "allArchived" : "empty";

  return (
    <Screen>
      <ScreenHeader title={t("common.tabs.subjects")}>
        {activeSubjects.length > 1 && (
          <IconButton
            icon={hasMoveButtons ? Check : ArrowUpDown}
            label={t(hasMoveButtons ? "subjects.finishReorder" : "subjects.reorder")}
            onPress={() => setHasMoveButtons(!hasMoveButtons)}
          />
        )}
        <Chip
          isFilled
          icon={Plus}
          label={t("subjects.add")}
          aria-label={t("subjects.addLabel")}
          onPress={() => navigation.navigate("subjectEdit", {})}
          testID={testIds.subjects.add}
        />
      </ScreenHeader>
      {/* The app's only gesture is here. A root view at the top would load Reanimated at startup. */}
      <GestureHandlerRootView>
        <Animated.ScrollView ref={scrollRef} contentContainerStyle={{ flexGrow: 1 }}>
          <View className="grow gap-3 px-4 pb-4">
            {activeSubjects.length > 0 ? (
              <SortableSubjects
                subjects={activeSubjects}
                minutesBySubject={minutesBySubject}
                hasMoveButtons={hasMoveButtons && activeSubjects.length > 1}
                scrollRef={scrollRef}
              />
            ) : (
              <EmptyState
                icon={BookOpen}
                title={t(`subjects.${emptyKey}`)}
                hint={t(`subjects.${emptyKey}Hint`)}
              />
            )}
            {archivedSubjects.length > 0 && (
              <ArchivedSubjects subjects={archivedSubjects} minutesBySubject={minutesBySubject} />
            )}
          </View>
        </Animated.ScrollView>
      </GestureHandlerRootView>
    </Screen>
  );
}
