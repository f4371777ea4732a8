import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

/** These follow the system font scale without a limit. */
const SCALABLE_VARIANTS = {
  heading: "font-bold text-lg",
  body: "font-medium text-base",
  strong: "font-bold text-base",
  control: "font-bold text-sm",
  captionStrong: "font-bold text-[0.8125rem] leading-[1.125rem]",
  caption: "font-medium text-[0.8125rem] leading-[1.125rem]",
  label: "font-bold text-xs uppercase tracking-[0.5px]",
};

/** These are already large, or sit in a fixed grid, and scale up to `MAX_CAPPED_FONT_SCALE`. */
const CAPPED_VARIANTS = {
  display: "font-extrabold text-[44px] leading-[54px]",
  displaySmall: "font-extrabold text-[32px] leading-[42px]",
  unit: "font-bold text-[20px]",
  title: "font-extrabold text-[26px] leading-[34px]",
  cell: "font-bold text-[14px] leading-[20px]",
  micro: "font-medium text-[12px] leading-[16px]",
  microStrong: "font-bold text-[12px] leading-[16px]",
};

const VARIANT_CLASSES = { ...SCALABLE_VARIANTS, ...CAPPED_VARIANTS };

const TONE_CLASSES = {
  ink: "text-ink",
  muted: "text-muted",
  accent: "text-accent",
  danger: "text-danger",
  page: "text-page",
};

export const MAX_CAPPED_FONT_SCALE = 1.2;

export type Tone = keyof typeof TONE_CLASSES;

type TextProps = Omit<NativeTextProps, "style"> & {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
};

const styles = StyleSheet.create({ tabularFigures: { fontVariant: ["tabular-nums"] } });

export function Text({
  variant = "body",
  tone = "ink",
  className = "",
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={styles.tabularFigures}
      maxFontSizeMultiplier={variant in CAPPED_VARIANTS ? MAX_CAPPED_FONT_SCALE : undefined}
      {...props}
    />
  );
}
