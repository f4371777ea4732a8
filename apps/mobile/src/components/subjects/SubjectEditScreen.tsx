import { isSingleEmoji } from "@minutebook/domain/subject/emoji";
import { MAX_NAME_LENGTH } from "@minutebook/domain/subject/subjectName";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StackScreenProps } from "../../navigation/routes";
import { testIds } from "../../testing/testIds";
import { ActionRow } from "../common/ActionRow";
import { Card } from "../common/Card";
import { ModalScreen } from "../common/ModalScreen";
import { ScreenBody } from "../common/Screen";
import { SubjectBadge } from "../common/SubjectBadge";
import { TextField } from "../common/TextField";
import { FormFooter } from "../form/FormFooter";
import { useFormField } from "../form/useFormField";
import { ColorField } from "./ColorField";
import { EmojiField } from "./EmojiField";
import { useSubjectForm } from "./useSubjectForm";

export function SubjectEditScreen({ route }: StackScreenProps<"subjectEdit">): ReactNode {
  const { t } = useTranslation();
  const { control, lifecycle, editedSubject, saveSubject, toggleArchived, deletion } =
    useSubjectForm(route.params.subjectId);
  const nameField = useFormField(control, "name");
  const [emoji, color] = useWatch({ control, name: ["emoji", "color"] });
  const archiveKey = editedSubject?.archived ? "unarchive" : "archive";

  return (
    <ModalScreen title={t(editedSubject ? "subjects.editTitle" : "subjects.newTitle")}>
      <ScreenBody>
        <View className="items-center">
          <SubjectBadge subject={{ emoji: isSingleEmoji(emoji) ? emoji : "", color }} size={84} />
        </View>
        <TextField
          ref={nameField.ref}
          label={t("subjects.name")}
          placeholder={t("subjects.namePlaceholder")}
          text={nameField.value}
          maxGraphemes={MAX_NAME_LENGTH}
          error={nameField.error}
          onChangeText={nameField.onChange}
          autoFocus={!editedSubject}
          enterKeyHint="done"
          testID={testIds.subject.name}
        />
        <EmojiField control={control} />
        <ColorField control={control} />
        {editedSubject && (
          <Card>
            <ActionRow
              icon={editedSubject.archived ? ArchiveRestore : Archive}
              title={t(`subjects.${archiveKey}`)}
              hint={t(`subjects.${archiveKey}Hint`)}
              onPress={() => toggleArchived()}
              testID={testIds.subject.archive}
            />
          </Card>
        )}
      </ScreenBody>
      <FormFooter
        lifecycle={lifecycle}
        onSave={saveSubject}
        deletion={deletion}
        buttonTestIds={testIds.subject}
      />
    </ModalScreen>
  );
}
