import { promisify } from 'node:util';
import express from 'express';
import { parse } from '../validation.js';
import { uploadReader } from './uploads.js';

const MAX_BODY = '32kb';
const readJson = promisify(express.json({ limit: MAX_BODY }));
const readForm = promisify(express.urlencoded({ limit: MAX_BODY }));

const bearerToken = (req) => req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];

function handlerFor(ctx, route, admit) {
  const readUploads = route.uploads && uploadReader(route.uploads);

  // The caller is admitted first, so no body is read for someone who would be turned away.
  async function answer(req, res) {
    const request = { ip: req.ip };
    Object.assign(request, await admit(ctx, route, { token: bearerToken(req), ip: req.ip }));
    if (route.params) request.params = parse(route.params, req.params);
    if (route.query) request.query = parse(route.query, req.query);
    if (route.body ?? route.form) {
      await (route.form ? readForm : readJson)(req, res);
      request.body = parse(route.body ?? route.form, req.body ?? {});
    }
    if (readUploads) request.uploads = await readUploads(req, res);
    return route.handle(ctx, request);
  }

  return async (req, res) => {
    res.locals.route = route;
    const reply = await answer(req, res);
    res.set({ 'Cache-Control': 'no-store', 'X-Server-Time': ctx.clock.now().toISOString() });
    if (typeof reply === 'function') await reply(res);
    else if (reply === undefined) res.status(204).end();
    else res.json(reply);
  };
}

/**
 * A route is `{ method, path, access, handle }`, with zod schemas for its `params`, `query` and
 * JSON `body` or `form`, the field names of its `uploads`, and the name of a further rate `limit`.
 */
export function createRouter(ctx, routes, admit) {
  const router = express.Router();
  for (const route of routes) {
    router[route.method.toLowerCase()](route.path, handlerFor(ctx, route, admit));
  }
  return router;
}
