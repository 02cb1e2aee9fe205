// Metro and Jest keep what Babel made of a library, and can't tell by themselves that a plugin has changed.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const PLUGINS = ['./unused-exports', './phone-plans'].map((name) => require.resolve(name));

const fingerprint = createHash('sha256')
  .update(Buffer.concat(PLUGINS.map((file) => readFileSync(file))))
  .digest('hex');

module.exports = { PLUGINS, fingerprint };
