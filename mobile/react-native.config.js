const { firebaseFiles } = require('./firebaseFiles');

// Installed native modules link themselves, with or without their config plugins.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
