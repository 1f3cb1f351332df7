const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase fails the native build without its config file, so a platform that has none does not
// link it. `null` turns autolinking off for that platform.
const firebasePlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_FILES)
    .filter(([, file]) => !fs.existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
  },
};
