const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);

// The rules in domain/ are shared with the server, and their libraries are installed beside it.
config.watchFolders = [path.join(root, 'domain'), path.join(root, 'node_modules')];
// Babel's helpers and anything else that both sides could supply come from the app, once.
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

config.resolver.resolveRequest = (context, name, platform) => {
  const target = name.startsWith('#domain/') ? path.join(root, name.slice(1)) : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
