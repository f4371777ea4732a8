const light = {
  page: "#F5F5F4",
  card: "#FFFFFF",
  ink: "#1C1917",
  muted: "#6B645F",
  line: "#E7E5E4",
  soft: "#ECEAE8",
  accent: "#B45309",
  tint: "#FEF3C7",
  danger: "#B91C1C",
  scrim: "#0C0A0999",
  intensity1: "#FDE7BA",
  intensity2: "#F8CA80",
  intensity3: "#EEA645",
  intensity4: "#D97706",
};

export type ColorTokens = typeof light;

const dark: ColorTokens = {
  page: "#1C1917",
  card: "#292524",
  ink: "#FAFAF9",
  muted: "#B5AFAA",
  line: "#44403C",
  soft: "#3A3633",
  accent: "#FBBF24",
  tint: "#43300F",
  danger: "#F87171",
  scrim: "#000000B3",
  intensity1: "#50391A",
  intensity2: "#6E4512",
  intensity3: "#8A4F0C",
  intensity4: "#AC5A06",
};

export const COLOR_TOKENS = { light, dark };

/** Colors of the app icon, which are the same in both color schemes. */
export const BRAND_COLORS = { background: light.ink, paper: dark.ink, amber: "#F59E0B" };

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  medium: "Manrope_500Medium",
  bold: "Manrope_700Bold",
  extrabold: "Manrope_800ExtraBold",
};
