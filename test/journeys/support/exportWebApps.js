import { DEV_APP, exportWebApp, PRODUCTION_APP } from '../../../dev/exportApp.js';

/** Set REUSE_EXPORT=1 to skip this while only the journeys or the server are changing. */
export default async function exportWebApps() {
  if (process.env.REUSE_EXPORT) return;
  await exportWebApp(DEV_APP);
  await exportWebApp(PRODUCTION_APP);
}
