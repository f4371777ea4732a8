const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module on first use, which keeps other screens off the startup path.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: `${__dirname}/global.css`,
    configPath: `${projectRoot}/tailwind.config.js`,
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
