const { version } = require('./package.json');

module.exports = {
  name: 'Dumpster Hauling',
  slug: 'dumpster-hauling',
  version,
  scheme: 'dumpsterhauling',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL },
};
