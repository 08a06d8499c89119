import pg from 'pg';
import { SECOND } from './time.js';

const CHANNEL = 'socket_events';
// A notification holds 8,000 bytes: this many ids fit beside the longest chat message.
const RECIPIENTS_PER_NOTIFICATION = 80;

export const CLOSE = { signedOut: 4401, statusChanged: 4403, reconnect: 1012, flooding: 1008 };

/**
 * Carries events to members' sockets in every server process. What is published inside a
 * transaction is delivered when it commits, and not at all if it rolls back.
 */
export function createHub({ settings, db, log }) {
  const connectionsByUser = new Map();
  let listener = null;
  let retryTimer;
  let stopped = false;

  const broadcast = (notification) =>
    db.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify(notification)]);

  function deliver({ payload }) {
    const { userIds, frame, closeCode, sessionId } = JSON.parse(payload);
    for (const connection of userIds.flatMap((id) => [...(connectionsByUser.get(id) ?? [])])) {
      if (frame) connection.socket.send(JSON.stringify(frame));
      else if (!sessionId || sessionId === connection.sessionId) connection.socket.close(closeCode);
    }
  }

  function dropEveryone() {
    for (const connections of connectionsByUser.values()) {
      for (const { socket } of connections) socket.close(CLOSE.reconnect);
    }
  }

  async function listen() {
    const client = new pg.Client({ connectionString: settings.databaseUrl, keepAlive: true });
    client.on('error', (err) => log.warn({ err }, 'the event listener lost the database'));
    client.on('notification', deliver);
    client.once('end', () => {
      listener = null;
      // Events are missed while nobody listens; apps catch up when they reconnect.
      dropEveryone();
      if (!stopped) retryTimer = setTimeout(() => listen().catch(() => {}), SECOND / 2);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    if (stopped) await client.end();
    else listener = client;
  }

  return {
    listen,
    isListening: () => listener !== null,

    async stop() {
      stopped = true;
      clearTimeout(retryTimer);
      await listener?.end();
    },

    join(socket, { userId, sessionId }) {
      const connection = { socket, sessionId };
      const connections = connectionsByUser.get(userId) ?? new Set();
      connectionsByUser.set(userId, connections.add(connection));
      socket.once('close', () => {
        connections.delete(connection);
        if (connections.size === 0) connectionsByUser.delete(userId);
      });
    },

    async publish(userIds, event, data = {}) {
      for (let from = 0; from < userIds.length; from += RECIPIENTS_PER_NOTIFICATION) {
        const recipients = userIds.slice(from, from + RECIPIENTS_PER_NOTIFICATION);
        await broadcast({ userIds: recipients, frame: { event, data } });
      }
    },

    /** Closes a member's sockets everywhere, or just those of one session. */
    disconnect: (userId, closeCode, sessionId) =>
      broadcast({ userIds: [userId], closeCode, sessionId }),
  };
}
