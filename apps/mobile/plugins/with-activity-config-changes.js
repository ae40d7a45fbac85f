const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CONFIG_CHANGES = ['fontScale', 'fontWeightAdjustment', 'density', 'locale', 'layoutDirection'];

/**
 * Android recreates the activity after these changes, which shuts the speech engine down until the next launch.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withActivityConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const defaultChanges = attributes['android:configChanges'].split('|');
    attributes['android:configChanges'] = [...new Set([...defaultChanges, ...CONFIG_CHANGES])].join('|');
    return manifestConfig;
  });
};
