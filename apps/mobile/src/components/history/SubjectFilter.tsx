import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { RadioChip } from "../common/Chip";
import { SubjectChip } from "../common/SubjectChip";
import { useChipScroll } from "../common/useChipScroll";

type SubjectFilterProps = {
  selectedId: string | undefined;
  onSelect(subjectId: string | undefined): void;
};

export function SubjectFilter({ selectedId, onSelect }: SubjectFilterProps): ReactNode {
  const { t } = useTranslation();
  const subjects = useAppState((state) => state.subjects);
  const { scrollViewProps, scrollChipIntoView } = useChipScroll();

  return (
    <View role="radiogroup" aria-label={t("history.filter")} className="pb-1">
      <ScrollView {...scrollViewProps} contentContainerClassName="gap-2 px-4">
        <RadioChip
          label={t("history.allSubjects")}
          isSelected={selectedId === undefined}
          onPress={() => onSelect(undefined)}
          testID={testIds.history.filter}
        />
        {subjects.map((subject) => (
          <SubjectChip
            key={subject.id}
            subject={subject}
            isSelected={subject.id === selectedId}
            onPress={() => onSelect(subject.id)}
            onSelectedLayout={scrollChipIntoView}
            testID={testIds.history.filter}
          />
        ))}
      </ScrollView>
    </View>
  );
}
