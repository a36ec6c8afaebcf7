const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's own config, plus the ids that tie a crash report to its source map.
module.exports = getSentryExpoConfig(__dirname);
