import type { Subject } from "@minutebook/domain/subject/subject";
import Archive from "lucide-react-native/icons/archive";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, Pressable, type PressableProps } from "react-native";

import { toTint } from "../../theme/useColors";
import { CHIP_CLASS } from "./Chip";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { Text } from "./Text";

type SubjectChipProps = PressableProps & {
  subject: Subject;
  isSelected: boolean;
  onSelectedLayout?(event: LayoutChangeEvent): void;
};

export function SubjectChip({
  subject,
  isSelected,
  onSelectedLayout,
  ...props
}: SubjectChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={subject.archived ? `${subject.name}, ${t("common.archived")}` : subject.name}
      className={`${CHIP_CLASS} max-w-72 border-line bg-card ${isSelected ? "border-2 px-[13px]" : "border px-3.5"}`}
      style={
        isSelected
          ? { borderColor: subject.color, backgroundColor: toTint(subject.color) }
          : undefined
      }
      onLayout={(event) => isSelected && onSelectedLayout?.(event)}
      {...props}
    >
      <Emoji emoji={subject.emoji} size={15} />
      <Text variant="control" className="min-w-0 shrink">
        {subject.name}
      </Text>
      {subject.archived && <Icon source={Archive} size={14} tone="muted" />}
      {isSelected && <Icon source={Check} size={16} />}
    </Pressable>
  );
}
