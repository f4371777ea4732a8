import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import { Icon, type IconSource } from "./Icon";
import { Text, type Tone } from "./Text";

type ActionRowProps = PressableProps & {
  icon: IconSource;
  title: string;
  hint?: string;
  tone?: Tone;
};

export function ActionRow({
  icon,
  title,
  hint,
  tone = "ink",
  ...props
}: ActionRowProps): ReactNode {
  const titleTone = props.disabled ? "muted" : tone;
  return (
    <Pressable
      role="button"
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
      {...props}
    >
      <Icon source={icon} size={22} tone={titleTone} />
      <View className="flex-1">
        <Text variant="strong" tone={titleTone}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {!props.disabled && <Icon source={ChevronRight} size={18} tone="muted" />}
    </Pressable>
  );
}
