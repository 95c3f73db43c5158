const { join, relative } = require('node:path');
const { version } = require('./package.json');

const BRAND = '#5B3FD6';
const FACE_ID = 'Songtally uses Face ID so that only you can see your royalties.';

/** @param {import('expo/config').ConfigContext} context The project may be this folder or dev/phone. */
module.exports = ({ projectRoot }) => {
  const asset = (name) => `./${relative(projectRoot, join(__dirname, 'src/assets', name))}`;
  return {
    name: 'Songtally',
    slug: 'songtally',
    scheme: 'songtally',
    version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    ios: {
      bundleIdentifier: 'org.songtally.app',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: 'org.songtally.app',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        monochromeImage: asset('adaptive-icon.png'),
        backgroundColor: BRAND,
      },
      // Libraries ask for these; the app uses none of them.
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'SYSTEM_ALERT_WINDOW',
        'DOWNLOAD_WITHOUT_NOTIFICATION',
        'WAKE_LOCK',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: asset('splash.png'), imageWidth: 160, backgroundColor: BRAND }],
      ['expo-localization', { supportedLocales: ['en', 'it', 'es', 'fr', 'de'] }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID }],
      ['expo-secure-store', { faceIDPermission: FACE_ID }],
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
    ],
  };
};
