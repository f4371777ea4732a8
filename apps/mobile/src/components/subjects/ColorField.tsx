import { SUBJECT_PALETTE } from "@minutebook/domain/subject/palette";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card } from "../common/Card";
import { Field } from "../common/Field";
import { Icon } from "../common/Icon";
import { useFormField } from "../form/useFormField";
import type { SubjectFormControl } from "./useSubjectForm";

export function ColorField({ control }: { control: SubjectFormControl }): ReactNode {
  const { t } = useTranslation();
  const { value: selectedHex, onChange } = useFormField(control, "color");
  return (
    <Field label={t("subjects.color")}>
      <Card
        role="radiogroup"
        aria-label={t("subjects.color")}
        className="flex-row flex-wrap px-1 py-2"
      >
        {SUBJECT_PALETTE.map(({ name, hex }) => (
          <Pressable
            key={hex}
            role="radio"
            aria-label={t(`subjects.colors.${name}`)}
            aria-checked={hex === selectedHex}
            onPress={() => onChange(hex)}
            className="w-[16.6%] items-center py-0.5 active:opacity-60"
          >
            <View
              className="aspect-square w-full max-w-[52px] rounded-full border-2 p-0.5"
              style={{ borderColor: hex === selectedHex ? hex : "transparent" }}
            >
              <View
                className="flex-1 items-center justify-center rounded-full"
                style={{ backgroundColor: hex }}
              >
                {hex === selectedHex && <Icon source={Check} tone="page" />}
              </View>
            </View>
          </Pressable>
        ))}
      </Card>
    </Field>
  );
}
