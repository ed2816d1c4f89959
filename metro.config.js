const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const ENV_FILE = path.join(__dirname, '.env');
const { API_URL, GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY } = process.env;

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the build settings, so a changed setting must invalidate the transform cache.
  cacheVersion: JSON.stringify([
    fs.existsSync(ENV_FILE) && fs.readFileSync(ENV_FILE, 'utf8'),
    API_URL,
    GOOGLE_MAPS_ANDROID_API_KEY,
    GOOGLE_MAPS_IOS_API_KEY,
  ]),
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  // NativeWind's default of 14 would shrink Tailwind's spacing scale.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
