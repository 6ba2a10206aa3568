const { withPlugins } = require('expo/config-plugins');

/** Adds the assistant's intents and shortcuts, the live activity and the watch targets. */
module.exports = (config) => withPlugins(config, ['@bacons/apple-targets']);
