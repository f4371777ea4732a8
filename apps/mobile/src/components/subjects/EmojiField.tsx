import { findInsertedEmoji } from "@minutebook/domain/subject/emoji";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { testIds } from "../../testing/testIds";
import { Emoji } from "../common/Emoji";
import { Field } from "../common/Field";
import { Input } from "../common/Input";
import { useFormField } from "../form/useFormField";
import type { SubjectFormControl } from "./useSubjectForm";

const SUGGESTED_EMOJI = "📐 📖 🧪 💻 🌍 ⚖️ 🎵 🧬 🏛️ 🗣️ ✏️ 🧠 🩺 📊 🎨 📚".split(" ");

export function EmojiField({ control }: { control: SubjectFormControl }): ReactNode {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useFormField(control, "emoji");
  // The input is uncontrolled, so replacing its text requires a remount.
  const [inputInstance, setInputInstance] = useState({ key: 0, autoFocus: false });

  function replaceText(emoji: string, autoFocus: boolean): void {
    onChange(emoji);
    setInputInstance(({ key }) => ({ key: key + 1, autoFocus }));
  }

  function handleChangeText(text: string): void {
    const insertedEmoji = findInsertedEmoji(value, text);
    if (insertedEmoji && insertedEmoji !== text) replaceText(insertedEmoji, true);
    else onChange(text);
  }

  return (
    <Field label={t("subjects.emoji")} error={error}>
      <View className="-mr-4 flex-row items-center gap-2">
        <Input
          key={inputInstance.key}
          ref={ref}
          label={t("subjects.emoji")}
          defaultValue={value}
          onChangeText={handleChangeText}
          hasError={error !== undefined}
          autoFocus={inputInstance.autoFocus}
          selectTextOnFocus
          allowFontScaling={false}
          className="h-[52px] w-[68px] p-0 text-center text-[24px]"
          testID={testIds.subject.emoji}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5 pr-4"
        >
          {SUGGESTED_EMOJI.map((emoji) => (
            <Pressable
              key={emoji}
              role="button"
              aria-label={t("subjects.useEmoji", { emoji })}
              onPress={() => replaceText(emoji, false)}
              className="h-11 w-11 items-center justify-center rounded-full bg-soft active:opacity-60"
            >
              <Emoji emoji={emoji} size={20} />
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Field>
  );
}
