import type { Subject } from "@minutebook/domain/subject/subject";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { Chip } from "../common/Chip";
import { Field } from "../common/Field";
import { SubjectChip } from "../common/SubjectChip";
import { useChipScroll } from "../common/useChipScroll";
import { useFormField } from "../form/useFormField";
import type { LogFormControl } from "./useLogForm";

/** More subjects scroll horizontally in two rows, which keeps the minutes above the keyboard. */
const MAX_WRAPPED_SUBJECTS = 5;
const ROW_INDEXES = [0, 1];

/** Calls `onCreated` for a subject that is created while the caller is mounted. */
function useCreatedSubject(
  subjects: readonly Subject[],
  onCreated: (subjectId: string) => void,
): void {
  const knownCount = useRef(subjects.length);
  useEffect(() => {
    const createdSubject = subjects[knownCount.current];
    knownCount.current = subjects.length;
    if (createdSubject) onCreated(createdSubject.id);
  }, [subjects, onCreated]);
}

export function SubjectField({ control }: { control: LogFormControl }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subjects = useAppState((state) => state.subjects);
  const { value: selectedId, onChange, error } = useFormField(control, "subjectId");
  const [initialId] = useState(selectedId);
  const { scrollViewProps, scrollChipIntoView } = useChipScroll();
  useCreatedSubject(subjects, onChange);

  const options = subjects.filter((subject) => !subject.archived || subject.id === initialId);
  const hasOptions = options.length > 0;
  const chips = [
    ...options.map((subject) => (
      <SubjectChip
        key={subject.id}
        subject={subject}
        isSelected={subject.id === selectedId}
        onPress={() => onChange(subject.id)}
        onSelectedLayout={scrollChipIntoView}
        testID={testIds.entry.subject}
      />
    )),
    <Chip
      key="create"
      icon={Plus}
      label={t(hasOptions ? "entry.newSubject" : "entry.createSubject")}
      aria-label={t(hasOptions ? "entry.newSubjectLabel" : "entry.createSubject")}
      onPress={() => navigation.navigate("subjectEdit", {})}
    />,
  ];

  return (
    <Field label={t("entry.subject")} error={error}>
      <View role="radiogroup" aria-label={t("entry.subject")}>
        {options.length <= MAX_WRAPPED_SUBJECTS ? (
          <View className="flex-row flex-wrap gap-2">{chips}</View>
        ) : (
          <ScrollView {...scrollViewProps} className="-mx-4">
            <View className="gap-2">
              {ROW_INDEXES.map((rowIndex) => (
                <View key={rowIndex} className="flex-row gap-2 px-4">
                  {chips.filter((_, index) => index % ROW_INDEXES.length === rowIndex)}
                </View>
              ))}
            </View>
          </ScrollView>
        )}
      </View>
    </Field>
  );
}
