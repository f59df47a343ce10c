import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0057FF';
const DARK_BRAND_COLOR = '#0A2A6B';
const APPLICATION_ID = 'app.creel.mobile';
const CAMERA_PERMISSION = 'Creel uses the camera to identify fish and photograph your catches.';

function requireProductionApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+\S*$/.test(apiUrl)) {
    throw new Error(
      `A production build needs an https:// address in EXPO_PUBLIC_API_URL, got "${apiUrl}".`,
    );
  }
}

// A function, because Expo loads this module once, before it sets NODE_ENV and reads `.env`.
export default function createConfig(): ExpoConfig {
  requireProductionApiUrl();
  return {
    name: 'Creel',
    slug: 'creel',
    scheme: 'creel',
    version: '1.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Libraries and the Android template declare these; Creel uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    web: { favicon: './assets/images/icon.png' },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/images/adaptive-icon.png',
          imageWidth: 240,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BRAND_COLOR },
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Creel opens the photo you choose, to identify the fish or log it.',
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Creel uses your location for the local forecast and tides, and to pin your catches.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // expo-location links CoreMotion, and the App Store rejects a build without this text.
          motionUsagePermission:
            'Creel does not read your motion or fitness activity. Its location library lists this access.',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
      './plugins/withRequiredMapKey',
      './plugins/withLegacyStoragePermission',
      // The app is in English only, so a right-to-left phone must not mirror its layout.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
      'expo-video',
      '@react-native-community/datetimepicker',
    ],
  };
}
