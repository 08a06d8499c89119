import express from 'express';
import { notFound } from '../errors.js';
import { explainFailure } from './failures.js';
import { securityHeaders } from './headers.js';
import { createRouter } from './router.js';
import { serveWebApp } from './webApp.js';

// The route's pattern is logged in place of its address, which can hold ids and codes.
const logRequests = (log) => (req, res, next) => {
  const startedAt = performance.now();
  res.once('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info({ method: req.method, route: res.locals.route?.path, status: res.statusCode, ms });
  });
  next();
};

const sendFailure = (ctx) => (error, req, res, _next) => {
  if (res.headersSent || req.socket.destroyed) return res.destroy();
  const failure = explainFailure(error, ctx.log);
  res.set({ 'Cache-Control': 'no-store', 'X-Server-Time': ctx.clock.now().toISOString() });
  if (failure.details.retryAfter) res.set('Retry-After', String(failure.details.retryAfter));
  const { failurePage } = res.locals.route ?? {};
  if (failurePage) return failurePage(failure)(res);
  return res.status(failure.status).type('json').json({ error: failure });
};

export function createApp(ctx, { routes, admit }) {
  const { settings } = ctx;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);

  app.use(logRequests(ctx.log), securityHeaders(settings), createRouter(ctx, routes, admit));
  if (settings.webDir) app.use(serveWebApp(settings.webDir));
  app.use(() => Promise.reject(notFound('address')));
  app.use(sendFailure(ctx));
  return app;
}
