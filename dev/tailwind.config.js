const appConfig = require("@minutebook/mobile/tailwind.config");

module.exports = {
  ...appConfig,
  // With "media", NativeWind's web runtime throws under the dev server. No class uses `dark:`.
  darkMode: "class",
  content: [...appConfig.content, `${__dirname}/preview/*.tsx`],
};
