import { once } from 'node:events';
import net from 'node:net';

/** Returns the port if it is free, or any free port for 0. Rejects if it is taken. */
export async function freePort(port = 0, host = '127.0.0.1') {
  const probe = net.createServer();
  await once(probe.listen(port, host), 'listening');
  const found = probe.address().port;
  await once(probe.close(), 'close');
  return found;
}
