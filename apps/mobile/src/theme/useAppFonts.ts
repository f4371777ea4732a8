import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import { useFonts } from "expo-font";

import { FONT_FAMILIES } from "./tokens";

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.medium]: Manrope_500Medium,
    [FONT_FAMILIES.bold]: Manrope_700Bold,
    [FONT_FAMILIES.extrabold]: Manrope_800ExtraBold,
  });
  return isLoaded || error !== null;
}
