import { useColorScheme } from "react-native";

import { COLOR_TOKENS, type ColorTokens } from "./tokens";

/** Returns token values for props that take no className: SVG, icons and navigation. */
export function useColors(): ColorTokens {
  return useColorScheme() === "dark" ? COLOR_TOKENS.dark : COLOR_TOKENS.light;
}

/** Returns the six-digit `hexColor` at 16% opacity. */
export function toTint(hexColor: string): string {
  return `${hexColor}29`;
}
