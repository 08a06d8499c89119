import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const LOCAL_DIR = path.join(ROOT, '.local');
export const EXPO_CLI = fileURLToPath(import.meta.resolve('expo/bin/cli'));

// Keeps Expo's command line off the internet.
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs `expo export` in a project. Expo requires `outputDir` to lie inside it. */
export async function exportApp({ projectDir = ROOT, outputDir, flags }) {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--output-dir', outputDir, ...flags],
    { cwd: projectDir, env: { ...process.env, ...EXPO_ENV, SUMIRE_API_URL: '' } },
  );
}

const appIn = (projectDir) => ({ projectDir, webDir: path.join(projectDir, '.local', 'web') });
export const PRODUCTION_APP = appIn(ROOT);
export const DEV_APP = appIn(import.meta.dirname);

export const exportWebApp = ({ projectDir, webDir }) =>
  exportApp({ projectDir, outputDir: webDir, flags: ['--platform', 'web'] });
