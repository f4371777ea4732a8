import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { COLOR_TOKENS } from "../theme/tokens";
import { useColors } from "../theme/useColors";

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === COLOR_TOKENS.dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [colors],
  );
}
