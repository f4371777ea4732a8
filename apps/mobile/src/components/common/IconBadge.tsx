import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconSource } from "./Icon";

type IconBadgeProps = { source: IconSource; size?: number };

export function IconBadge({ source, size = 40 }: IconBadgeProps): ReactNode {
  return (
    <View
      className="items-center justify-center bg-tint"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon source={source} size={size / 2} tone="accent" />
    </View>
  );
}
