import path from 'node:path';

import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [path.dirname(import.meta.dirname)];
// The server's address is compiled into the bundle, and the cache would keep an old one.
config.cacheVersion = `api ${process.env.SUMIRE_API_URL}`;

export default config;
