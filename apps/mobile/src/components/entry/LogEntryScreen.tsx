import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import type { StackScreenProps } from "../../navigation/routes";
import { testIds } from "../../testing/testIds";
import { ModalScreen } from "../common/ModalScreen";
import { ScreenBody } from "../common/Screen";
import { FormFooter } from "../form/FormFooter";
import { DateField } from "./DateField";
import { MinutesField } from "./MinutesField";
import { NoteField } from "./NoteField";
import { SubjectField } from "./SubjectField";
import { useLogForm } from "./useLogForm";

export function LogEntryScreen({ route }: StackScreenProps<"logEntry">): ReactNode {
  const { t } = useTranslation();
  const { control, lifecycle, saveLog, deletion } = useLogForm(route.params);
  const isEditing = deletion !== undefined;
  const scrollRef = useRef<ScrollView>(null);
  const isNoteFocused = useRef(false);

  // iOS does not scroll a multiline input into view when the keyboard shrinks the form.
  function scrollNoteIntoView(): void {
    if (isNoteFocused.current) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ModalScreen title={t(isEditing ? "entry.editTitle" : "common.logTime")}>
      <ScreenBody
        ref={scrollRef}
        onLayout={scrollNoteIntoView}
        onContentSizeChange={scrollNoteIntoView}
      >
        <SubjectField control={control} />
        <MinutesField control={control} autoFocus={!isEditing} onSubmit={saveLog} />
        <DateField control={control} />
        <NoteField
          control={control}
          onFocusChange={(isFocused) => {
            isNoteFocused.current = isFocused;
            scrollNoteIntoView();
          }}
        />
      </ScreenBody>
      <FormFooter
        lifecycle={lifecycle}
        onSave={saveLog}
        deletion={deletion}
        buttonTestIds={testIds.entry}
      />
    </ModalScreen>
  );
}
