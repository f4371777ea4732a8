import type { ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";

/** Applies the top and side insets. The tab bar or `ModalScreen` applies the bottom inset. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}

export function ScreenHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-4 py-2">
      <Text role="heading" aria-level={1} variant="title" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ScreenBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 px-4 pb-4"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 px-4 pt-2 pb-3">{children}</View>;
}
