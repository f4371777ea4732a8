import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useReduceMotion } from "../../theme/reduceMotion";
import { Card } from "./Card";
import { Text } from "./Text";

type DialogProps = { title: string; onClose(): void; actions: ReactNode; children: ReactNode };

/** Visible while mounted. `onClose` handles Android's back button and the iOS escape gesture. */
export function Dialog({ title, onClose, actions, children }: DialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 items-center justify-center bg-scrim px-3"
        style={{ paddingTop: top, paddingBottom: bottom }}
        onAccessibilityEscape={onClose}
      >
        <Card className="my-4 w-full max-w-[360px] shrink">
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-2 p-4"
          >
            <Text role="heading" aria-level={1} variant="heading">
              {title}
            </Text>
            {children}
            <View className="mt-2 flex-row flex-wrap gap-2">{actions}</View>
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}
