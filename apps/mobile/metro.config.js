const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug ids that match a crash to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
