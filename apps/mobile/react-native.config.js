const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** Firebase is linked only where its settings file has been added, so the app builds and runs without it. */
const platforms = {
  ...(!existsSync(join(__dirname, 'android/app/google-services.json')) && { android: null }),
  ...(!existsSync(join(__dirname, 'ios/PrintShop/GoogleService-Info.plist')) && { ios: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/messaging': { platforms },
  },
};
