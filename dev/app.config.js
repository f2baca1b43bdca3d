const { version } = require('../package.json');

/** The dev entry runs in Expo Go and the browser, so it needs none of the native configuration. */
module.exports = {
  name: 'Low Nine',
  slug: 'low-nine',
  scheme: 'lownine',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};
