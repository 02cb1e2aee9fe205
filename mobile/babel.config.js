const { PLUGINS, fingerprint } = require('./bundling/plugins');

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    ...PLUGINS.map((plugin) => [plugin, { fingerprint }]),
    // Jest can't run import() without experimental flags.
    ...(api.env('test') ? ['dynamic-import-node'] : []),
  ],
});
