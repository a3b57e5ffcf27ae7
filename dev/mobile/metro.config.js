const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../../mobile/metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// The `renders` benchmark identifies components by name.
config.transformer.minifierConfig.keep_fnames = true;
config.transformer.minifierConfig.mangle.keep_fnames = true;

module.exports = config;
