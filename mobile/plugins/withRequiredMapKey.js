const { withAndroidManifest } = require('expo/config-plugins');

/** Fails the Android prebuild without a map key, since the map view would crash on the phone. */
module.exports = function withRequiredMapKey(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.GOOGLE_MAPS_API_KEY && !manifestConfig.modRequest.introspect) {
      throw new Error(
        'An Android build needs GOOGLE_MAPS_API_KEY: the map view requires a key even for bundled map data.',
      );
    }
    return manifestConfig;
  });
};
