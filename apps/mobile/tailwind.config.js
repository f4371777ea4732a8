const defaultTheme = require("tailwindcss/defaultTheme");
const plugin = require("tailwindcss/plugin");

const { COLOR_TOKENS, FONT_FAMILIES } = require("./src/theme/tokens");

const PIXELS_PER_REM = 16;

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function toCssVariables(colors) {
  return mapEntries(colors, ([name, value]) => [`--color-${name}`, value]);
}

function toPixels(length) {
  return length.endsWith("rem") ? `${Number.parseFloat(length) * PIXELS_PER_REM}px` : length;
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  // Without the fontWeight utilities, `font-bold` selects only the bold family.
  // Preflight is a browser reset that would override `placeholderTextColor`.
  corePlugins: { fontWeight: false, preflight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...mapEntries(COLOR_TOKENS.light, ([name]) => [name, `var(--color-${name})`]),
    },
    // Spacing is in pixels so that only text follows the user's font size.
    spacing: mapEntries(defaultTheme.spacing, ([name, length]) => [name, toPixels(length)]),
    extend: {
      fontFamily: FONT_FAMILIES,
      maxWidth: { content: "640px" },
      borderRadius: { card: "16px", control: "12px" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toCssVariables(COLOR_TOKENS.light),
        "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(COLOR_TOKENS.dark) },
      }),
    ),
  ],
};
