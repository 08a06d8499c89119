import path from 'node:path';
import { exportApp, ROOT } from '../../../dev/exportApp.js';

const projectDir = path.join(ROOT, 'dev');
export const DEV_WEB_DIR = path.join(projectDir, '.local', 'web');

/** Set REUSE_EXPORT=1 to skip this while only the journeys or the server are changing. */
export default async function exportDevApp() {
  if (process.env.REUSE_EXPORT) return;
  await exportApp({ projectDir, outputDir: DEV_WEB_DIR, flags: ['--platform', 'web'] });
}
