import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import WebSocket from 'ws';

const PATIENCE_MS = 15_000;
const RAW_BODIES = [FormData, URLSearchParams, Blob];

/** A socket that has been greeted, or already closed if it was refused. */
async function openSocket(baseUrl, token) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`, [
    'sumire',
    `bearer.${token}`,
  ]);
  const frames = [];
  const taken = new WeakSet();
  const changes = new EventEmitter().setMaxListeners(0);
  const closed = new Promise((resolve) => socket.once('close', resolve));
  let lastId = 0;

  socket.on('message', (bytes) => changes.emit('change', frames.push(JSON.parse(bytes))));
  socket.on('close', () => changes.emit('change'));
  // A failed connection also closes, which is what callers wait on.
  socket.on('error', () => {});

  async function take(matches) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const frame = frames.find((one) => !taken.has(one) && matches(one));
      if (frame) return taken.add(frame) && frame;
      if (socket.readyState === socket.CLOSED) throw new Error('The socket closed.');
      await once(changes, 'change', { signal });
    }
  }

  await take(({ event }) => event === 'ready').catch(() => closed);
  return {
    frames,
    /** Resolves to the close code. */
    closed,
    isOpen: () => socket.readyState === socket.OPEN,
    close: () => socket.terminate(),
    sendRaw: (bytes) => socket.send(bytes),
    /** The data of the next event of this name that has not been taken before. */
    next: async (name) => (await take(({ event }) => event === name)).data,
    /** Sends an event and resolves to the server's `{ event, data }` in reply. */
    request(event, data) {
      const id = (lastId += 1);
      socket.send(JSON.stringify({ event, id, data }));
      return take(({ replyTo }) => replyTo === id);
    },
  };
}

/**
 * Calls the API as one person. `get`, `post` and the rest return the body of a success and reject
 * with the refusal's `status`, `code` and `field`; `call` returns any reply whole.
 */
export function createClient(baseUrl, token, headers = {}) {
  async function call(method, path, body) {
    const isJson = body !== undefined && !RAW_BODIES.some((kind) => body instanceof kind);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      signal: AbortSignal.timeout(4 * PATIENCE_MS),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const type = response.headers.get('Content-Type') ?? 'text/plain';
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = type.startsWith('text/') ? bytes.toString() : bytes;
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(bytes) : text,
    };
  }

  const succeeding = (method) => async (path, body) => {
    const reply = await call(method, path, body);
    if (reply.status < 400) return reply.body;
    const refusal = new Error(`${method} ${path} answered ${reply.status}`);
    throw Object.assign(refusal, { status: reply.status, ...reply.body.error });
  };

  return {
    token,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    connect: () => openSocket(baseUrl, token),
  };
}

export const refused = (call, status, code) => assert.rejects(call, { status, code });

/** A multipart body from `{ field: bytes }`. */
export function upload(files) {
  const form = new FormData();
  for (const [field, bytes] of Object.entries(files)) {
    form.append(field, new Blob([bytes], { type: 'image/jpeg' }), `${field}.jpg`);
  }
  return form;
}
