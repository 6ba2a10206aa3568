/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'RideWatchWidget',
  displayName: config.name,
  // An extension's identifier must begin with that of the app that holds it.
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '11.0',
});
