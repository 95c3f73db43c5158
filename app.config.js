const { join, relative } = require('node:path');
const { mapValues } = require('es-toolkit');
const { version } = require('./package.json');

const BRAND = '#5B3FD6';
const FACE_ID = {
  en: 'Songtally uses Face ID so that only you can see your royalties.',
  it: 'Songtally usa Face ID perché solo tu possa vedere i tuoi proventi.',
  es: 'Songtally usa Face ID para que solo tú puedas ver tus derechos.',
  fr: 'Songtally utilise Face ID pour que personne d’autre ne voie vos droits.',
  de: 'Songtally nutzt Face ID, damit nur Sie Ihre Tantiemen sehen.',
};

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
    locales: mapValues(FACE_ID, (text) => ({ ios: { NSFaceIDUsageDescription: text } })),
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
      ['expo-localization', { supportedLocales: Object.keys(FACE_ID) }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID.en }],
      ['expo-secure-store', { faceIDPermission: FACE_ID.en }],
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
    ],
  };
};
