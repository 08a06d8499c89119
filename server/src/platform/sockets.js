import { WebSocketServer } from 'ws';
import { z } from 'zod';
import { invalid, unavailable } from './errors.js';
import { explainFailure } from './http/failures.js';
import { CLOSE } from './hub.js';
import { SECOND } from './time.js';
import { parse } from './validation.js';

const PROTOCOL = 'sumire';
const HANDSHAKE = { access: 'applicantOrMember' };
const HEARTBEAT_INTERVAL = 30 * SECOND;
const MAX_FRAME_BYTES = 32 * 1024;
const MAX_WAITING_FRAMES = 200;

const frameSchema = z.object({
  event: z.string().max(64),
  id: z.union([z.string().max(64), z.number()]).optional(),
  data: z.unknown().optional(),
});

// Browsers cannot set headers on a socket, so they carry the token as a subprotocol.
const handshakeToken = ({ headers }) =>
  (headers.authorization?.match(/^Bearer (\S+)$/i) ??
    headers['sec-websocket-protocol']?.match(/\bbearer\.([\w-]+)/))?.[1];

function readFrame(bytes) {
  try {
    return frameSchema.parse(JSON.parse(bytes));
  } catch {
    throw invalid('malformed', 'A frame is JSON: { "event": …, "id": …, "data": … }.');
  }
}

function refusalEvent({ status, code }) {
  if (code === 'contact_details') return 'blocked';
  return status === 401 || status === 403 ? 'forbidden' : 'error';
}

const closeCodeFor = ({ status }) =>
  ({ 401: CLOSE.signedOut, 403: CLOSE.statusChanged })[status] ?? CLOSE.reconnect;

/** Serves `/ws`. Each of `events` is `{ access, data, handle }`, admitted just as a route is. */
export function serveSockets(ctx, httpServer, { events, admit }) {
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: 2 * SECOND,
    handleProtocols: (offered) => offered.has(PROTOCOL) && PROTOCOL,
  });
  const awaitingPong = new WeakSet();
  const workInHand = new Set();

  // A refusal is a close code and not an HTTP status, because browsers hide the status.
  async function greet(socket, caller) {
    try {
      const { user, session } = await admit(ctx, HANDSHAKE, caller);
      if (!ctx.hub.isListening()) throw unavailable('Live updates are paused.');
      if (socket.readyState !== socket.OPEN) return;
      ctx.hub.join(socket, { userId: user.id, sessionId: session.id });
      // A suspension between the check and the join would otherwise miss this socket.
      await admit(ctx, HANDSHAKE, caller);
      socket.send(JSON.stringify({ event: 'ready', data: {} }));
    } catch (error) {
      socket.close(closeCodeFor(explainFailure(error, ctx.log)));
    }
  }

  async function answer(socket, caller, bytes) {
    let frame;
    const reply = (event, data) => socket.send(JSON.stringify({ event, replyTo: frame?.id, data }));
    try {
      frame = readFrame(bytes);
      if (!Object.hasOwn(events, frame.event)) throw invalid('unknown_event', 'No such event.');
      const event = events[frame.event];
      const { user } = await admit(ctx, event, caller);
      const data = event.data && parse(event.data, frame.data);
      reply('ok', await event.handle(ctx, { user, data }));
    } catch (error) {
      const failure = explainFailure(error, ctx.log);
      reply(refusalEvent(failure), { code: failure.code, reason: failure.message });
      if (failure.status === 401) socket.close(CLOSE.signedOut);
    }
  }

  function attend(socket, request) {
    const caller = { token: handshakeToken(request) };
    let turn = Promise.resolve();
    let waiting = 0;

    // One frame at a time, so a member's messages are stored in the order they were sent.
    function inTurn(work) {
      waiting += 1;
      const done = turn.then(work).finally(() => {
        waiting -= 1;
        workInHand.delete(done);
      });
      workInHand.add(done);
      turn = done;
    }

    socket.on('error', (err) => ctx.log.debug({ err }, 'socket error'));
    socket.on('pong', () => awaitingPong.delete(socket));
    socket.on('message', (bytes) => {
      if (waiting >= MAX_WAITING_FRAMES) socket.close(CLOSE.flooding);
      if (socket.readyState === socket.OPEN) inTurn(() => answer(socket, caller, bytes));
    });
    inTurn(() => greet(socket, caller));
  }

  httpServer.on('upgrade', (request, stream, head) =>
    server.handleUpgrade(request, stream, head, attend),
  );

  const heartbeat = setInterval(() => {
    for (const socket of server.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
  }, HEARTBEAT_INTERVAL).unref();

  return {
    async stop() {
      clearInterval(heartbeat);
      server.close();
      for (const socket of server.clients) socket.close(CLOSE.reconnect);
      await Promise.all(workInHand);
    },
  };
}
