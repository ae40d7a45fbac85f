const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Android stops an app's whole cloud backup above 25 MB, about 13 lessons. The rules keep images and sources
 * out of it, and in a transfer between phones.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(projectRoot, 'plugins/backup-rules'), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResources, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$;
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
