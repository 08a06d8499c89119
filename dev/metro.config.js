import path from 'node:path';

import { getDefaultConfig } from 'expo/metro-config.js';

import product from '../metro.config.js';

const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [path.dirname(import.meta.dirname)];
config.cacheVersion = product.cacheVersion;

export default config;
