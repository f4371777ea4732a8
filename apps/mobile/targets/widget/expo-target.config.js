const { COLOR_TOKENS } = require("../../src/theme/tokens");

const APP_GROUPS_KEY = "com.apple.security.application-groups";

function getDynamicColor(tokenName) {
  return { light: COLOR_TOKENS.light[tokenName], dark: COLOR_TOKENS.dark[tokenName] };
}

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "MinutebookWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  // The plugin's default, 18.0, is above the app's minimum.
  deploymentTarget: "16.4",
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    widgetCard: getDynamicColor("card"),
    widgetInk: getDynamicColor("ink"),
    widgetMuted: getDynamicColor("muted"),
    widgetLine: getDynamicColor("line"),
    widgetAccent: getDynamicColor("accent"),
  },
});
