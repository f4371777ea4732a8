import type { Subject } from "@minutebook/domain/subject/subject";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { useActions } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { useFailureToast } from "../common/useFailureToast";
import { SubjectRow } from "./SubjectRow";

type SortableSubjectsProps = {
  subjects: Subject[];
  minutesBySubject: ReadonlyMap<string, number>;
  /** Replaces the drag handles with buttons. */
  hasMoveButtons: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
};

export function SortableSubjects({
  subjects,
  minutesBySubject,
  hasMoveButtons,
  scrollRef,
}: SortableSubjectsProps): ReactNode {
  const { t } = useTranslation();
  const { reorderSubjects } = useActions();
  const reportFailure = useFailureToast();
  // The grid keeps its own order after a drop. A new key restores the stored order.
  const [gridKey, setGridKey] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  async function saveOrder(orderedSubjects: readonly Subject[]): Promise<boolean> {
    const isSaved = await reportFailure(reorderSubjects(orderedSubjects.map(({ id }) => id)));
    if (!isSaved) setGridKey((key) => key + 1);
    return isSaved;
  }

  async function moveSubject(subject: Subject, targetIndex: number): Promise<void> {
    const orderedSubjects = subjects.filter(({ id }) => id !== subject.id);
    orderedSubjects.splice(targetIndex, 0, subject);
    const isSaved = await saveOrder(orderedSubjects);
    const position = t("subjects.position", { position: targetIndex + 1, total: subjects.length });
    if (isSaved) AccessibilityInfo.announceForAccessibility(position);
  }

  function renderSubject({ item: subject, index }: { item: Subject; index: number }): ReactNode {
    const isLast = index === subjects.length - 1;
    const { name } = subject;
    return (
      <SubjectRow subject={subject} minutes={minutesBySubject.get(subject.id)} isLast={isLast}>
        {hasMoveButtons ? (
          <>
            <IconButton
              icon={ArrowUp}
              label={t("subjects.moveUp", { name })}
              disabled={index === 0}
              onPress={() => moveSubject(subject, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t("subjects.moveDown", { name })}
              disabled={isLast}
              onPress={() => moveSubject(subject, index + 1)}
            />
          </>
        ) : (
          <Sortable.Handle>
            <View
              className="h-14 w-11 items-center justify-center"
              testID={testIds.subjects.handle}
            >
              <Icon source={GripVertical} tone="muted" />
            </View>
          </Sortable.Handle>
        )}
      </SubjectRow>
    );
  }

  return (
    <Card>
      <Sortable.Grid
        key={gridKey}
        data={subjects}
        renderItem={renderSubject}
        onDragStart={() => setIsDragging(true)}
        onDragEnd={({ data }) => {
          setIsDragging(false);
          saveOrder(data);
        }}
        // While enabled, auto scroll runs a callback on every frame, even on other tabs.
        autoScrollEnabled={isDragging}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        // The default of 5 cancels a drag that moves within its first frame.
        dragActivationFailOffset={Number.POSITIVE_INFINITY}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
      />
    </Card>
  );
}
