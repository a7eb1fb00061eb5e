const { getDefaultConfig } = require('expo/metro-config');
const { ASSET_EXTENSIONS } = require('./scripts/build/assetExtensions');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push(...ASSET_EXTENSIONS);

module.exports = config;
