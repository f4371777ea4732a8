const createMetroConfig = require("@minutebook/mobile/createMetroConfig");

const config = createMetroConfig(__dirname);
// expo-sqlite's web build loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
