const DEFAULT_TIMING = { heartbeat: 25_000, reply: 15_000, firstRetry: 500, longestRetry: 30_000 };

/** Subscribe to these like any server event. `SOCKET_CLOSED` carries the close `code`. */
export const SOCKET_OPENED = 'socket:opened';
export const SOCKET_CLOSED = 'socket:closed';

/** The close code for a token that will never work again. */
export const SESSION_ENDED = 4401;

const connectionLost = () =>
  Object.assign(new Error('The connection dropped. Please try again.'), { code: 'unreachable' });

/** A WebSocket that stays connected from `connect` until `disconnect`. */
export function createSocket(url, timing = DEFAULT_TIMING) {
  const subscriptions = new Set();
  const awaitingReply = new Map();
  let token = null;
  let connection = null;
  let isOpen = false;
  let failures = 0;
  let lastId = 0;
  // One of three is pending at a time: the handshake's limit, the next heartbeat or the next try.
  let timer;

  function schedule(action, delay) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function emit(event, data) {
    for (const subscription of [...subscriptions]) {
      if (subscription.event === event) subscription.handler(data);
    }
  }

  // The server opens every socket, then either says "ready" or closes it with the reason.
  function admitted() {
    isOpen = true;
    failures = 0;
    schedule(beat, timing.heartbeat);
    emit(SOCKET_OPENED);
  }

  function open() {
    connection = new WebSocket(url, ['sumire', `bearer.${token}`]);
    connection.onmessage = (message) => {
      const { event, data, replyTo } = JSON.parse(message.data);
      if (replyTo) awaitingReply.get(replyTo)?.resolve({ event, data });
      else if (event === 'ready') admitted();
      else emit(event, data);
    };
    connection.onclose = ({ code }) => drop(code);
    schedule(() => drop(), timing.reply);
  }

  // A dead connection never confirms that it closed, so nothing waits for that.
  function release() {
    clearTimeout(timer);
    if (connection) {
      Object.assign(connection, { onmessage: null, onclose: null }).close();
    }
    connection = null;
    isOpen = false;
    awaitingReply.forEach(({ reject }) => reject(connectionLost()));
  }

  function drop(code) {
    release();
    if (code === SESSION_ENDED) {
      token = null;
    } else {
      const wait = Math.min(timing.firstRetry * 2 ** failures++, timing.longestRetry);
      // The random part keeps every phone from returning at once after a restart.
      schedule(open, wait * (0.5 + Math.random() / 2));
    }
    emit(SOCKET_CLOSED, { code });
  }

  function beat() {
    schedule(beat, timing.heartbeat);
    // An unanswered request has already dropped the connection.
    request('ping').catch(() => {});
  }

  /** Resolves to the server's `{ event, data }`, whatever it says; rejects if none can come. */
  async function request(event, data = {}) {
    if (!isOpen) throw connectionLost();
    const id = String(++lastId);
    const limit = setTimeout(() => drop(), timing.reply);
    try {
      return await new Promise((resolve, reject) => {
        awaitingReply.set(id, { resolve, reject });
        connection.send(JSON.stringify({ event, id, data }));
      });
    } finally {
      clearTimeout(limit);
      awaitingReply.delete(id);
    }
  }

  return {
    request,

    connect(sessionToken) {
      release();
      token = sessionToken;
      failures = 0;
      open();
    },

    disconnect() {
      token = null;
      release();
    },

    /** For when the app or the network is back: skips the wait, or tests a connection that slept. */
    wake() {
      if (isOpen) beat();
      else if (token && !connection) open();
    },

    subscribe(event, handler) {
      const subscription = { event, handler };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
  };
}
