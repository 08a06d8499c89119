import { once } from 'node:events';

import { WebSocketServer } from 'ws';

/**
 * A real WebSocket server on loopback that sends whatever events a test scripts.
 * `answer(frame)` gives the reply to a client's frame, or nothing to stay silent.
 */
export async function startReplayServer() {
  const sockets = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/ws' });
  await once(sockets, 'listening');

  const server = {
    url: `ws://127.0.0.1:${sockets.address().port}/ws`,
    handshakes: [],
    answer: () => ({ event: 'ok' }),
    replay: (frames) =>
      sockets.clients.forEach((client) =>
        frames.forEach((frame) => client.send(JSON.stringify(frame))),
      ),
    closeWith: (code) => sockets.clients.forEach((client) => client.close(code)),
    cut: () => sockets.clients.forEach((client) => client.terminate()),
    stop() {
      server.cut();
      return new Promise((resolve) => sockets.close(resolve));
    },
  };

  sockets.on('connection', (client, request) => {
    server.handshakes.push({
      url: request.url,
      protocols: request.headers['sec-websocket-protocol'],
    });
    client.send(JSON.stringify({ event: 'ready' }));
    client.on('message', async (text) => {
      const frame = JSON.parse(text);
      const reply = await server.answer(frame);
      if (reply) client.send(JSON.stringify({ ...reply, replyTo: frame.id }));
    });
  });
  return server;
}
