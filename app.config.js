const { assertReleaseInputs, readMissingTextFiles } = require('./scripts/release/releaseInputs');
const { privacyManifests } = require('./scripts/release/privacyManifests');
const permissionTexts = require('./src/i18n/permissionTexts.json');
const { darkColors, fixedColors, lightColors } = require('./src/theme/colors');
const { version } = require('./package.json');

const APPLICATION_ID = 'org.halka.app';
const BUILD_NUMBER = 1;

const plugins = [
  [
    'expo-audio',
    {
      microphonePermission: permissionTexts.en.NSMicrophoneUsageDescription,
      enableBackgroundPlayback: false,
    },
  ],
  ['expo-camera', { cameraPermission: permissionTexts.en.NSCameraUsageDescription }],
  // The interface stays left-to-right on a phone whose system language is Arabic.
  ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.primary }],
  // The backup rules also keep secrets out of device transfers, which ignore allowBackup.
  ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: lightColors.background,
      dark: { image: './assets/splash-icon.png', backgroundColor: darkColors.background },
    },
  ],
];

function createIosConfig(linkHost) {
  return {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests,
  };
}

function createAndroidConfig(linkHost) {
  return {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: fixedColors.featureEnd,
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/j/' }],
      },
    ],
  };
}

module.exports = () => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const publicUrl = process.env.PUBLIC_URL || apiUrl;

  // Expo sets NODE_ENV to "production" whenever it makes a release bundle.
  if (process.env.NODE_ENV === 'production') {
    assertReleaseInputs({ apiUrl, publicUrl, missingTextFiles: readMissingTextFiles() });
  }

  // The systems verify app links only over https.
  const linkHost = publicUrl?.startsWith('https://') ? new URL(publicUrl).hostname : undefined;
  return {
    name: 'Halka',
    slug: 'halka',
    scheme: 'halka',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: lightColors.primary,
    locales: Object.fromEntries(
      Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
    ),
    ios: createIosConfig(linkHost),
    android: createAndroidConfig(linkHost),
    plugins,
  };
};
