import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const {
  firebaseFiles,
}: { firebaseFiles: { android: string; ios: string } | null } = require('./firebaseFiles');

const appId = process.env.APP_ID ?? 'com.example.boothvendorsales';
const navy = '#151D4F';
const cameraPermission = 'The camera takes photos of your finds and scans their price tags.';

const config: ExpoConfig = {
  name: 'Booth Vendor Sales',
  slug: 'booth-vendor-sales',
  scheme: 'boothvendorsales',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-plain.png',
      backgroundColor: navy,
    },
    // The template and libraries ask for these, and the app uses neither. WRITE_EXTERNAL_STORAGE stays, because
    // the image picker will not open the camera without it on Android 9 and earlier.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: navy },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: navy }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Photos that you choose are added to your finds.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark-plain.png', color: navy, defaultChannel: 'mall' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebaseFiles && { useFrameworks: 'dynamic' }) } },
    ],
    '@react-native-community/datetimepicker',
    ...(firebaseFiles ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
  // The API owns the server's root, so the web build lives under /app.
  experiments: { reactCompiler: true, baseUrl: '/app' },
  extra: { crashReports: firebaseFiles !== null },
};

// AsyncStorage on Android holds 6 MB unless told otherwise, and a large inventory needs far more.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradle.modResults = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
  gradle.modResults.push({ type: 'property', key, value: '512' });
  return gradle;
});
