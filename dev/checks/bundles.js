import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { exportApp, LOCAL_DIR, ROOT } from '../exportApp.js';

const MAX_WEB_KILOBYTES = 900;
const outputDir = path.join(LOCAL_DIR, 'bundles');

async function readAll(platform, ending) {
  const folder = path.join(outputDir, '_expo/static/js', platform);
  const names = (await fs.readdir(folder)).filter((name) => name.endsWith(ending));
  return Promise.all(names.map((name) => fs.readFile(path.join(folder, name))));
}

await exportApp({
  outputDir,
  // Hermes ships no compiler for Linux on Arm.
  flags: [
    '--platform',
    'all',
    '--source-maps',
    ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
  ],
});

// A source map lists every file that went into its bundle.
for (const platform of ['ios', 'android', 'web']) {
  const ours = (await readAll(platform, '.map'))
    .flatMap((map) => JSON.parse(map).sources)
    .map((source) => source.replace(ROOT, '').replace(/^\//, ''))
    .filter((source) => !source.startsWith('node_modules/') || source.includes('/sumire-'));
  const strays = ours.filter((source) =>
    /^(dev|test|server|node_modules)\/|__tests__/.test(source),
  );

  assert.ok(ours.includes('Root.jsx'), `The ${platform} source map does not list the app's files.`);
  assert.deepEqual(strays, [], `The ${platform} bundle holds files that must not ship: ${strays}`);
  console.log(`${platform}: ${ours.length} files of the app, and none from dev/, test/ or server/`);
}

const scripts = await readAll('web', '.js');
const kilobytes = Math.round(
  scripts.reduce((sum, script) => sum + gzipSync(script).length, 0) / 1000,
);
assert.ok(kilobytes < MAX_WEB_KILOBYTES, `The web bundle has grown to ${kilobytes} KB gzipped.`);
console.log(`web: ${kilobytes} KB gzipped, of ${MAX_WEB_KILOBYTES} KB allowed`);
