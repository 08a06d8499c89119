import fs from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { SetupError } from '../errors.js';
import { fileReply } from './replies.js';

/** Serves the exported web app, whose own router handles every page address. */
export function serveWebApp(webDir) {
  const indexPage = path.join(webDir, 'index.html');
  if (!fs.existsSync(indexPage)) {
    throw new SetupError('WEB_DIR holds no index.html. Run `npm run build` first.');
  }

  const router = express.Router().use(compression());
  // The export names these files after their content.
  for (const folder of ['/_expo', '/assets']) {
    router.use(
      folder,
      express.static(path.join(webDir, folder), { immutable: true, maxAge: '1y' }),
    );
  }
  router.use(express.static(webDir));
  router.get('/{*page}', (req, res, next) =>
    req.accepts(['json', 'html']) === 'html' ? fileReply(indexPage, 'no-cache')(res) : next(),
  );
  return router;
}
