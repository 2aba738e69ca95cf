const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
  dependencies: hasIosFirebaseFile
    ? {}
    : {
        // Its build phase uploads debug symbols, and fails without the file.
        '@react-native-firebase/crashlytics': {
          platforms: {ios: {scriptPhases: []}},
        },
      },
};
