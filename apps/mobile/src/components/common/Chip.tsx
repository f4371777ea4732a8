import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";

export const CHIP_CLASS =
  "min-h-11 flex-row items-center gap-1.5 rounded-[22px] py-1 active:opacity-60";

type ChipProps = PressableProps & { label: string; icon?: IconSource; isFilled?: boolean };

export function Chip({ label, icon, isFilled, ...props }: ChipProps): ReactNode {
  const tone = isFilled ? "page" : "ink";
  return (
    <Pressable
      role="button"
      className={`${CHIP_CLASS} max-w-full border px-3.5 ${isFilled ? "border-ink bg-ink" : "border-line bg-card"}`}
      {...props}
    >
      {icon && <Icon source={icon} size={16} tone={tone} />}
      <Text variant="control" tone={tone} className="min-w-0 shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type RadioChipProps = Omit<ChipProps, "isFilled"> & { isSelected: boolean };

export function RadioChip({ isSelected, ...props }: RadioChipProps): ReactNode {
  return <Chip role="radio" aria-checked={isSelected} isFilled={isSelected} {...props} />;
}
