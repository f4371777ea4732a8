import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-root-toast";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useReduceMotion } from "../../theme/reduceMotion";
import { FONT_FAMILIES } from "../../theme/tokens";
import { useColors } from "../../theme/useColors";

const TOAST_DURATION_MS = 2500;
const FOOTER_CLEARANCE = 80;
const TAB_BAR_CLEARANCE = 64;

/** Returns a function that shows and announces a message above the footer, tab bar and keyboard. */
export function useToast(): (message: string) => void {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();

  return (message) => {
    const coveredHeight = Keyboard.isVisible() ? Keyboard.metrics()?.height : undefined;
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show(message, {
      position: -((coveredHeight ?? TAB_BAR_CLEARANCE) + insets.bottom + FOOTER_CLEARANCE),
      // The library tracks only keyboard changes that happen after the toast appears.
      keyboardAvoiding: false,
      duration: TOAST_DURATION_MS,
      animation: !isMotionReduced,
      shadow: false,
      opacity: 1,
      backgroundColor: colors.ink,
      textColor: colors.page,
      containerStyle: { borderRadius: 20, paddingHorizontal: 16 },
      textStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 14 },
    });
  };
}
