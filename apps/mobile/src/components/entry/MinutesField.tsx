import { formatDuration } from "@minutebook/domain/duration/duration";
import { incrementMinutesText, isValidMinutes, parseMinutes } from "@minutebook/domain/log/minutes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { testIds } from "../../testing/testIds";
import { useColors } from "../../theme/useColors";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ErrorText } from "../common/ErrorText";
import { Field } from "../common/Field";
import { MAX_CAPPED_FONT_SCALE, Text } from "../common/Text";
import { useFormField } from "../form/useFormField";
import type { LogFormControl } from "./useLogForm";

const QUICK_INCREMENTS = [15, 30, 60];

type MinutesFieldProps = { control: LogFormControl; autoFocus: boolean; onSubmit(): void };

export function MinutesField({ control, autoFocus, onSubmit }: MinutesFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { ref, value, onChange, error } = useFormField(control, "minutes");
  const minutes = parseMinutes(value);

  return (
    <Field label={t("entry.minutes")}>
      <Card className="px-4 pt-1 pb-4" style={error ? { borderColor: colors.danger } : undefined}>
        <TextInput
          ref={ref}
          aria-label={t("entry.minutes")}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => onSubmit()}
          autoFocus={autoFocus}
          selectTextOnFocus
          inputMode="numeric"
          placeholder="0"
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_CAPPED_FONT_SCALE}
          testID={testIds.entry.minutes}
          className="h-[76px] w-full p-0 text-center font-extrabold text-[52px] text-ink web:outline-none"
        />
        <View className="min-h-5 items-center">
          {error ? (
            <ErrorText message={error} />
          ) : (
            <Text variant="caption" tone="muted" className="text-center">
              {isValidMinutes(minutes) ? formatDuration(minutes) : t("entry.minutesHint")}
            </Text>
          )}
        </View>
        <View className="mt-2.5 flex-row flex-wrap gap-2.5">
          {QUICK_INCREMENTS.map((increment) => (
            <Button
              key={increment}
              variant="secondary"
              label={`+${increment}`}
              accessibilityLabel={t("entry.addMinutes", { count: increment })}
              onPress={() => onChange(incrementMinutesText(value, increment))}
              className="grow"
            />
          ))}
        </View>
      </Card>
    </Field>
  );
}
