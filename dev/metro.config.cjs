const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];
// The preview runs the same library source as a phone. The carousel's prebuilt worklets are too old for this
// Reanimated and leave the current page hidden from screen readers; this can go once they are rebuilt.
config.resolver.unstable_conditionsByPlatform.web.push('react-native');

module.exports = config;
