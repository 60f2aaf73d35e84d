const path = require('node:path');

const { ios: permissionTexts } = require('./assets/locales/en.json');
const { version } = require('./package.json');
const migrationJournal = require('./src/db/migrations/meta/_journal.json');
const { light, dark } = require('./src/theme/palette.json');

const APPLICATION_ID = 'app.najimi';

function getApiUrl() {
  const apiUrl = process.env.NAJIMI_API_URL;
  if (!apiUrl) return undefined;
  if (!/^https:\/\/[^\s/]+\S*$/.test(apiUrl)) {
    throw new Error(`NAJIMI_API_URL must be an https:// URL, but is "${apiUrl}"`);
  }
  return apiUrl;
}

/** Expo resolves paths from the project root, which is dev/ for the development entry point. */
module.exports = ({ projectRoot }) => {
  const getPath = (name) => `./${path.relative(projectRoot, path.join(__dirname, name))}`;
  const getAssetPath = (name) => getPath(`assets/${name}`);

  return {
    name: 'Najimi',
    slug: 'najimi',
    scheme: 'najimi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: { en: getAssetPath('locales/en.json'), ja: getAssetPath('locales/ja.json') },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: light.accent,
      },
      // Makes reminders punctual. Google Play reserves USE_EXACT_ALARM for alarm and calendar apps.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Libraries or the template declare these; the system photo and document pickers need none.
      blockedPermissions: [
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
      'expo-sqlite',
      [
        getPath('plugins/withAndroidAccentColor.js'),
        { light: light.accentText, dark: dark.accentText },
      ],
      getPath('plugins/withAndroidBackupRules.js'),
      ['expo-localization', { supportedLocales: ['en', 'ja'] }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 120,
          backgroundColor: light.background,
          dark: { image: getAssetPath('splash-icon.png'), backgroundColor: dark.background },
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: light.accent }],
      // The plugin's own backup rules would exclude the database and photos from a device transfer.
      [
        'expo-secure-store',
        {
          configureAndroidBackup: false,
          faceIDPermission: permissionTexts.NSFaceIDUsageDescription,
        },
      ],
    ],
    extra: {
      schemaVersion: migrationJournal.entries.length,
      apiUrl: getApiUrl(),
    },
  };
};
