const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The interface is in English. Unlike iOS, Android would mirror it on a phone set to Arabic or Hebrew.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
