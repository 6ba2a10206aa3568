/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'RideWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  icon: '../../assets/icon.png',
  // The first with the double-tap gesture for apps.
  deploymentTarget: '11.0',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
});
