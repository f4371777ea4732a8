import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { testIds } from "../../testing/testIds";
import { IconButton } from "./IconButton";
import { Screen, ScreenHeader } from "./Screen";

/** A screen above the tabs, with a close button. Its content stays above the keyboard. */
export function ModalScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();

  // Edge-to-edge Android does not resize the window, so both platforms need "padding".
  // The keyboard covers the bottom inset, which the negative offset subtracts.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <Screen>
        <ScreenHeader title={title}>
          <IconButton
            icon={X}
            label={t("common.close")}
            onPress={navigation.goBack}
            testID={testIds.screen.close}
          />
        </ScreenHeader>
        {children}
        <View style={{ height: bottom }} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
