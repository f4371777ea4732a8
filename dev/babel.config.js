module.exports = require("@minutebook/mobile/babel.config");
