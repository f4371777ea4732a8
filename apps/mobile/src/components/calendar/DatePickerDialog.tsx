import {
  type CalendarDate,
  getDayOfMonth,
  getMonthStart,
} from "@minutebook/domain/date/calendarDate";
import { getMonthRange } from "@minutebook/domain/date/dateRange";
import { getLoggableRange, isLoggableDate } from "@minutebook/domain/log/logRules";
import { formatFullDate, formatMonth } from "@minutebook/i18n/dateLabels";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { CalendarGrid } from "./CalendarGrid";
import { PagerArrows } from "./PagerArrows";
import { usePager } from "./usePager";

const MONTHS_PER_YEAR = 12;

type DatePickerDialogProps = {
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
  onClose(): void;
};

export function DatePickerDialog({
  selectedDate,
  onSelect,
  onClose,
}: DatePickerDialogProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const pager = usePager(getLoggableRange(today), getMonthRange, selectedDate);

  function shiftYear(yearCount: number): void {
    pager.showDate(getMonthStart(pager.page.start, yearCount * MONTHS_PER_YEAR));
  }

  function renderDay(date: CalendarDate): ReactNode {
    const isSelected = date === selectedDate;
    const isSelectable = isLoggableDate(date, today);
    const borderClass = date === today && !isSelected ? "border-accent" : "border-card";
    return (
      <Pressable
        role="radio"
        aria-label={formatFullDate(date)}
        aria-checked={isSelected}
        disabled={!isSelectable}
        onPress={() => onSelect(date)}
        className={`flex-1 items-center justify-center rounded-control border-2 active:opacity-60 ${borderClass} ${isSelected ? "bg-ink" : "bg-card"} ${isSelectable ? "" : "opacity-30"}`}
      >
        <Text variant="cell" tone={isSelected ? "page" : "ink"}>
          {getDayOfMonth(date)}
        </Text>
      </Pressable>
    );
  }

  return (
    <Dialog
      title={t("entry.pickDateTitle")}
      onClose={onClose}
      actions={
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} className="grow" />
      }
    >
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon={ChevronsLeft}
          label={t("common.previousYear")}
          disabled={!pager.hasPrevious}
          onPress={() => shiftYear(-1)}
        />
        <PagerArrows pager={pager} unit="Month">
          <Text variant="cell" aria-live="polite" className="flex-1 text-center">
            {formatMonth(pager.page.start)}
          </Text>
        </PagerArrows>
        <IconButton
          icon={ChevronsRight}
          label={t("common.nextYear")}
          disabled={!pager.hasNext}
          onPress={() => shiftYear(1)}
        />
      </View>
      {/* The height of six weeks, so the arrows do not move between months. */}
      <View className="min-h-72">
        <CalendarGrid range={pager.page} renderDay={renderDay} />
      </View>
    </Dialog>
  );
}
