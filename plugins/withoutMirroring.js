const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The app is in English. Android would otherwise mirror it on an Arabic or Hebrew phone.
module.exports = function withoutMirroring(config) {
  return withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });
};
