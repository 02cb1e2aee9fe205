const { version } = require('./package.json');

const GREEN = '#047857';

// Settings for a phone build. docs/phones.md explains them.
const SERVER_URL = process.env.SERVER_URL;
const APP_ID = process.env.APP_ID ?? 'com.example.dumpsterhauling';
const APP_NAME = process.env.APP_NAME ?? 'Dumpster Hauling';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

// Only an HTTPS server can vouch for the app, which the phones require before they hand it that server's links.
const linkHost = SERVER_URL?.startsWith('https://') ? new URL(SERVER_URL).hostname : undefined;

const permissionTexts = require('./localization/permissions/en.json').ios;
const cameraOnly = {
  cameraPermission: permissionTexts.NSCameraUsageDescription,
  microphonePermission: false,
};

module.exports = {
  name: APP_NAME,
  slug: 'dumpster-hauling',
  version,
  platforms: ['ios', 'android'],
  scheme: 'dumpsterhauling',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './localization/permissions/en.json', es: './localization/permissions/es.json' },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    // "Save Image" in the share sheet writes to the library in the app's name.
    infoPlist: { NSPhotoLibraryAddUsageDescription: permissionTexts.NSPhotoLibraryAddUsageDescription },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would carry gate codes and unsent changes to another phone.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
    // The system's photo picker and the app's own folders need no storage permission.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
      },
    ],
  },
  plugins: [
    ['expo-camera', { ...cameraOnly, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { ...cameraOnly, photosPermission: permissionTexts.NSPhotoLibraryUsageDescription },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: GREEN }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_API_KEY },
    ],
  ],
  // A built Android app crashes on a Google map with no key, so the app has to know whether it got one.
  extra: { serverUrl: SERVER_URL, hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};
