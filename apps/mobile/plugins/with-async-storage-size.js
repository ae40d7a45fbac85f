const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is full after a few hundred lessons.
const DATABASE_SIZE_MEGABYTES = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MEGABYTES),
    );
    return gradleConfig;
  });
};
