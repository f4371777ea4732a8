import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { APP_GROUP, APPLICATION_ID, URL_SCHEME } from "./src/appIdentity";
import { BRAND_COLORS, COLOR_TOKENS } from "./src/theme/tokens";

const config: ExpoConfig = {
  name: "Minutebook",
  slug: "minutebook",
  version,
  scheme: URL_SCHEME,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.security.application-groups": [APP_GROUP] },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          // 1C8F.1: data shared only within the App Group.
          NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Disables cloud backup. Android 12 and later still allow device-to-device transfer.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLORS.background,
    },
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: COLOR_TOKENS.light.page,
        dark: { image: "./assets/splash-icon.png", backgroundColor: COLOR_TOKENS.dark.page },
      },
    ],
    "@bacons/apple-targets",
    "./modules/week-widget/app.plugin.js",
    "./plugins/withOfflineRelease.js",
    "./plugins/withLeftToRightLayout.js",
  ],
};

export default config;
