const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);

// The rules in domain/ are shared with the server, and their libraries are installed beside it.
config.watchFolders = [path.join(root, 'domain'), path.join(root, 'node_modules')];
// Babel's helpers and anything else that both sides could supply come from the app, once.
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

// Babel's modules, as in plain React Native. Expo's own wrap every export in a function, which is larger and slower.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith('#domain/') ? path.join(root, name.slice(1)) : name,
    platform,
  );

module.exports = config;
