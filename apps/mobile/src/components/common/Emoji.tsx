import type { ReactNode } from "react";
import { Text } from "react-native";

/** A decorative emoji at a fixed size, like an icon. */
export function Emoji({ emoji, size }: { emoji: string; size: number }): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} className="text-ink" style={{ fontSize: size }}>
      {emoji}
    </Text>
  );
}
