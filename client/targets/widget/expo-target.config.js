/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'RideWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
});
