const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** The app's text is English, so Android must not mirror the layout in right-to-left locales. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return manifestConfig;
  });
};
