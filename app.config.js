// The production build's configuration. `npm run dev` uses dev/app.json instead.
const { version } = require('./package.json');
const { ios: iosStrings } = require('./src/assets/systemStrings/en.json');

const LANGUAGES = ['en', 'ar', 'tr', 'nl', 'fr', 'de'];
const BRAND_COLOR = '#0b7a6b';
const DARK_BRAND_COLOR = '#0a4a48';

const API_URL = process.env.API_URL;
const APP_ID = process.env.APP_ID ?? 'app.mahalla';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_WEB_CLIENT_ID = process.env.GOOGLE_WEB_CLIENT_ID;
const GOOGLE_IOS_CLIENT_ID = process.env.GOOGLE_IOS_CLIENT_ID;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;

if (!URL.canParse(API_URL) || new URL(API_URL).protocol !== 'https:') {
  throw new Error(`API_URL must be the server's https:// address, received ${API_URL}`);
}
const apiHost = new URL(API_URL).hostname;
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICE_INFO_PLIST);

const cameraOptions = {
  cameraPermission: iosStrings.NSCameraUsageDescription,
  microphonePermission: false,
};

// Firebase's plugins fail without their files. Next to Google Maps it needs static CocoaPods.
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

function listGoogleSignInPlugins() {
  if (!GOOGLE_IOS_CLIENT_ID) return [];
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

module.exports = {
  name: 'Mahalla',
  slug: 'mahalla',
  scheme: 'mahalla',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./src/assets/systemStrings/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    usesAppleSignIn: true,
    associatedDomains: [`applinks:${apiHost}`],
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    config: { usesNonExemptEncryption: false },
    // Lets the Fajr reminder through the Sleep Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The saved city and favourites would reveal the owner's religion in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-foreground.png',
      backgroundImage: './src/assets/adaptive-background.png',
      monochromeImage: './src/assets/adaptive-monochrome.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and Expo's template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [
          { scheme: 'https', host: apiHost, pathPrefix: '/place/' },
          { scheme: 'https', host: apiHost, path: '/sign-in' },
        ],
      },
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash.png',
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
        dark: { image: './src/assets/splash.png', backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: iosStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-camera', { ...cameraOptions, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { ...cameraOptions, photosPermission: iosStrings.NSPhotoLibraryUsageDescription },
    ],
    ['expo-notifications', { icon: './src/assets/notification.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    // The app mirrors itself by its own language, so the phone's must not mirror it as well.
    ['expo-localization', { supportsRTL: false }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    ...listGoogleSignInPlugins(),
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
  extra: {
    apiUrl: API_URL.replace(/\/$/, ''),
    googleWebClientId: GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: GOOGLE_IOS_CLIENT_ID,
    hasFirebase,
  },
};
