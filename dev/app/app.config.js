const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } =
  require('../../apps/mobile/app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../../apps/mobile/assets/images/icon.png') },
};
