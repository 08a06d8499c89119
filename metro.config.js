const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The server's address is compiled into the bundle, and the cache would keep an old one.
config.cacheVersion = `api ${process.env.SUMIRE_API_URL ?? ''}`;

module.exports = config;
