const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_SDK_VERSION = '28';

/** Limits the storage permission to Android 9, up to which expo-image-picker's camera needs it. */
module.exports = function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME),
      {
        $: {
          'android:name': PERMISSION_NAME,
          'android:maxSdkVersion': ANDROID_9_SDK_VERSION,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return manifestConfig;
  });
};
