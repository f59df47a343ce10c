const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// `bin` is the bundled map and place data; `wasm` is expo-sqlite in the browser preview.
config.resolver.assetExts.push('bin', 'wasm');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
