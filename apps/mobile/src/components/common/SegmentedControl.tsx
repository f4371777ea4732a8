import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "./Text";

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  getTestId(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  getTestId,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[14px] bg-soft"
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            testID={getTestId(value)}
            onPress={() => onSelect(value)}
            className="min-h-[46px] grow p-[3px] active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-[11px] px-1 py-1 ${isSelected ? "bg-card" : "bg-soft"}`}
            >
              <Text variant="captionStrong" tone={isSelected ? "ink" : "muted"}>
                {getLabel(value)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
