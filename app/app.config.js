const { APP_ID = 'org.africansocialcommerce.app', BUGSNAG_API_KEY, EXPO_PUBLIC_SERVER_URL, WEB_BASE } = process.env;

const CAMERA = 'Take photos for your chats and your stall, and show your face in video calls.';
const MICROPHONE = 'Record voice notes and talk in calls.';
const LOCATION = 'Place your pin and find what is near you.';
const STAY_REACHABLE =
  'Keeps the connection for orders, messages and calls open, if the user asks. There is no push service.';

const secureHost = EXPO_PUBLIC_SERVER_URL?.startsWith('https:') && new URL(EXPO_PUBLIC_SERVER_URL).hostname;
const plainServer = Boolean(EXPO_PUBLIC_SERVER_URL?.startsWith('http:'));

module.exports = {
  name: 'African Social Commerce',
  slug: 'african-social-commerce',
  version: require('./package.json').version,
  scheme: 'africansocialcommerce',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APP_ID,
    // Chats and the outbox belong to one signed-in user, so they stay out of the phone's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0C3F44',
    },
    permissions: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'POST_NOTIFICATIONS'],
    blockedPermissions: [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_NOTIFICATION_POLICY',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: secureHost
      ? [
          {
            action: 'VIEW',
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: secureHost, pathPrefix: '/app/' }],
          },
        ]
      : [],
  },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSLocationWhenInUseUsageDescription: LOCATION, UIBackgroundModes: ['audio'] },
  },
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: WEB_BASE },
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: plainServer } }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: MICROPHONE, barcodeScannerEnabled: false }],
    ['expo-contacts', { contactsPermission: 'Find which of your contacts you can chat with.' }],
    ['expo-image-picker', { photosPermission: 'Choose photos to send or to show on your stall.' }],
    ['expo-localization', { supportsRTL: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [{ name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' }],
          foregroundService: { types: ['specialUse', 'microphone'], specialUseSubtype: STAY_REACHABLE },
        },
      },
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
  ],
  extra: { serverUrl: EXPO_PUBLIC_SERVER_URL, bugsnag: { apiKey: BUGSNAG_API_KEY } },
};
