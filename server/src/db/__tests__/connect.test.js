import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { createScratchDatabase } from '../../../../dev/server/databases.js';
import { SetupError } from '../../platform/errors.js';
import { connect } from '../connect.js';

// PostgreSQL protocol messages: a type byte, a four-byte length and a body.
const READY_FOR_QUERY = Buffer.from('Z\0\0\0\x05I');
const INVALID_MESSAGE = Buffer.from('?\0\0\0\x04');

/** A proxy that delivers ReadyForQuery and a FATAL error to its client in one write. */
async function startFailingProxy({ hostname, port }) {
  const proxy = net.createServer((client) => {
    const upstream = net.connect(port, hostname);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.end());
    upstream.on('data', (chunk) => {
      if (!chunk.includes(READY_FOR_QUERY)) return;
      client.cork();
      upstream.write(INVALID_MESSAGE);
    });
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return proxy;
}

test('a connection terminated right after its handshake is no uncaught exception', async (t) => {
  const database = await createScratchDatabase();
  t.after(database.drop);
  const proxy = await startFailingProxy(new URL(database.url));
  t.after(() => proxy.close());
  const proxyUrl = new URL(database.url);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;

  await assert.rejects(connect({ databaseUrl: proxyUrl.href, databasePoolSize: 1 }), SetupError);
});
