const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With this export condition the preview loads the same build of each library as the phone.
// Without it, obscenity resolves to an ES module wrapper that works only in Node.
config.resolver.unstable_conditionsByPlatform.web.push('react-native');

module.exports = config;
