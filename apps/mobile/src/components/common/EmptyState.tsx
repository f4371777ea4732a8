import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconSource } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";

type EmptyStateProps = { icon: IconSource; title: string; hint: string; children?: ReactNode };

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1 px-4 py-5">
      <IconBadge source={icon} size={48} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {hint}
      </Text>
      {children && <View className="mt-3 max-w-full">{children}</View>}
    </View>
  );
}
