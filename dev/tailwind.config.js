const appConfig = require("@minutebook/mobile/tailwind.config");

module.exports = { ...appConfig, content: [...appConfig.content, `${__dirname}/preview/*.tsx`] };
