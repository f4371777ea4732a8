import { Button } from "@minutebook/mobile/src/components/common/Button";
import { Text } from "@minutebook/mobile/src/components/common/Text";
import { useAppFonts } from "@minutebook/mobile/src/theme/useAppFonts";
import type { ReactNode } from "react";
import { View } from "react-native";

export function SecondTabNotice(): ReactNode {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <View role="main" className="flex-1 justify-center gap-3 p-8">
      <Text role="heading" aria-level={1} variant="title">
        The preview is open in another tab
      </Text>
      <Text tone="muted">
        A browser lets one tab use the database at a time. Close the other tab, then reload this
        one.
      </Text>
      <Button label="Reload" onPress={() => location.reload()} />
    </View>
  );
}
