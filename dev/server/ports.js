import { once } from 'node:events';
import net from 'node:net';

// Below the ephemeral range, from which the OS may assign any unbound port to another socket.
const FIRST_PORT = 20_000;
const LAST_PORT = 25_000;

async function bindPort(port) {
  const listener = net.createServer();
  await once(listener.listen(port, '127.0.0.1'), 'listening');
  return listener.unref();
}

/** Rejects if `port` cannot be bound on loopback. */
export async function assertPortIsFree(port) {
  const listener = await bindPort(port);
  await once(listener.close(), 'close');
}

/**
 * Returns a free port that stays available across server restarts. This process keeps `port + 1`
 * bound until it exits, as a lock against other callers in any process.
 */
export async function reservePort() {
  for (let port = FIRST_PORT; port < LAST_PORT; port += 2) {
    try {
      await bindPort(port + 1);
      await assertPortIsFree(port);
      return port;
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
    }
  }
  throw new Error(`No free port between ${FIRST_PORT} and ${LAST_PORT}.`);
}
