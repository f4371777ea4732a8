import { addDays } from "@minutebook/domain/date/calendarDate";
import { formatRelativeDate, formatShortDate } from "@minutebook/i18n/dateLabels";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { testIds } from "../../testing/testIds";
import { DatePickerDialog } from "../calendar/DatePickerDialog";
import { Chip, RadioChip } from "../common/Chip";
import { Field } from "../common/Field";
import { useFormField } from "../form/useFormField";
import type { LogFormControl } from "./useLogForm";

export function DateField({ control }: { control: LogFormControl }): ReactNode {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  // The day cap error on the minutes field applies to one date only.
  const { value: date, onChange, error } = useFormField(control, "date", "minutes");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;

  return (
    <Field label={t("entry.date")} error={error}>
      <View role="radiogroup" aria-label={t("entry.date")} className="flex-row flex-wrap gap-2">
        <RadioChip
          label={t("entry.todayWithDate", { date: formatShortDate(today, today) })}
          isSelected={date === today}
          onPress={() => onChange(today)}
          testID={testIds.entry.today}
        />
        <RadioChip
          label={t("common.yesterday")}
          isSelected={date === yesterday}
          onPress={() => onChange(yesterday)}
          testID={testIds.entry.yesterday}
        />
        <Chip
          icon={Calendar}
          label={isOtherDate ? formatRelativeDate(t, date, today) : t("entry.pickDate")}
          aria-label={isOtherDate ? undefined : t("entry.pickDateTitle")}
          isFilled={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
          testID={testIds.entry.pickDate}
        />
      </View>
      {isPickerOpen && (
        <DatePickerDialog
          selectedDate={date}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(pickedDate) => {
            onChange(pickedDate);
            setIsPickerOpen(false);
          }}
        />
      )}
    </Field>
  );
}
