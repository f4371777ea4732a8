import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen, ScreenBody } from "./Screen";
import { Text } from "./Text";

type MessageScreenProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
};

/** A centered full-screen message with its actions. */
export function MessageScreen({
  illustration,
  title,
  message,
  children,
}: MessageScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <View className="w-full max-w-[400px] grow items-center justify-center gap-3 self-center px-4 py-10">
          {illustration}
          <Text role="heading" aria-level={1} variant="title" className="text-center">
            {title}
          </Text>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
          <View className="mt-3 gap-1 self-stretch">{children}</View>
        </View>
      </ScreenBody>
    </Screen>
  );
}
