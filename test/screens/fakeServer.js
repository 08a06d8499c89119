import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { api } from '@/src/api/client';

export const READY = { data: JSON.stringify({ event: 'ready' }) };

class Refusal {
  constructor(status, error) {
    Object.assign(this, { status, data: { error } });
  }
}

/** A route's answer when the server says no. */
export const refuse = (status, code, message, field) =>
  new Refusal(status, { code, message, field });

/** A route that never answers. */
export const staySilent = () => new Promise(() => {});

function answerRequests(server) {
  return async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (!server.reachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    server.requests.push(request);

    const handler = server.routes[route] ?? refuse(404, 'not_found', `No fake for ${route}`);
    let limit;
    const answer = await Promise.race([
      typeof handler === 'function' ? handler(request) : handler,
      new Promise((_resolve, reject) => {
        limit = setTimeout(
          () => reject(new AxiosError('timeout', 'ETIMEDOUT', config)),
          config.timeout,
        );
      }),
    ]).finally(() => clearTimeout(limit));

    const headers = { 'x-server-time': new Date(server.now()).toISOString() };
    if (answer instanceof Refusal) {
      throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, {
        ...answer,
        headers,
        config,
      });
    }
    return { status: 200, data: JSON.parse(JSON.stringify(answer ?? {})), headers, config };
  };
}

function acceptSockets(server) {
  return class {
    constructor() {
      server.socket = this;
      setTimeout(() =>
        server.reachable ? this.onmessage?.(READY) : this.onclose?.({ code: 1006 }),
      );
    }

    async send(frame) {
      const { event, id, data } = JSON.parse(frame);
      const reply = await server.events[event](data);
      this.onmessage?.({ data: JSON.stringify({ ...reply, replyTo: id }) });
    }

    close() {}
  };
}

/**
 * Answers the app's real axios client and socket client in memory. `routes` maps "GET /path" to a
 * body, a `refuse(...)`, or a function of `{ body, params, headers }` that returns either.
 */
export function startFakeServer(routes = {}) {
  const server = {
    routes: { 'GET /health': {}, ...routes },
    /** Client socket events, each a function of the data that returns `{ event, data }`. */
    events: { ping: () => ({ event: 'ok' }) },
    requests: [],
    reachable: true,
    now: () => Date.now(),
    callsTo: (route) => server.requests.filter((request) => request.route === route),
    emit: (event, data = {}) =>
      act(async () => server.socket.onmessage({ data: JSON.stringify({ event, data }) })),
    closeSocket: (code = 1006) => act(async () => server.socket.onclose({ code })),
  };
  api.defaults.adapter = answerRequests(server);
  globalThis.WebSocket = acceptSockets(server);
  return server;
}
