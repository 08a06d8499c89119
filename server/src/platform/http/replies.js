import { promisify } from 'node:util';

// A handler returns data to send as JSON, nothing for 204, or one of these.

export const fileReply =
  (path, cacheControl = 'no-store') =>
  (res) =>
    promisify(res.sendFile).call(res, path, {
      dotfiles: 'allow',
      headers: { 'Cache-Control': cacheControl, Vary: 'Authorization, Origin' },
    });

export const pageReply =
  (html, status = 200) =>
  (res) =>
    res.status(status).type('html').send(html);

export const redirectReply = (url) => (res) => res.redirect(303, url);
