const { version } = require('./package.json');

const ACCENT = '#2F6FEB';
const CAMERA_REASON =
  'Stubbook uses the camera to read QR codes and barcodes. ' +
  'It takes one still of each code, reads it on this phone and deletes it at once.';
const PHOTOS_REASON = 'Stubbook reads the codes in pictures that you choose, and keeps no copy.';

// A debug build needs the network to reach Metro. Its own id keeps it apart from a real scrapbook.
const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = isDevelopment ? 'app.stubbook.dev' : 'app.stubbook';

// The template and the libraries add these whether or not the app uses them.
const unwantedPermissions = [
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
  ...(isDevelopment ? [] : ['INTERNET']),
];

module.exports = {
  name: isDevelopment ? 'Stubbook Dev' : 'Stubbook',
  slug: 'stubbook',
  scheme: 'stubbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.VIBRATE'],
    blockedPermissions: unwantedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-image-picker', { photosPermission: PHOTOS_REASON, microphonePermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ACCENT },
    ],
    './plugins/withoutForcedDark',
    './plugins/withoutMirroring',
  ],
};
