import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** A server with stand-ins in a process of its own, on this `clock` and `booking` service. */
export async function forkServer(env, { clock, booking }) {
  const child = fork(path.join(import.meta.dirname, 'child.js'), [clock.now() - Date.now()], {
    env: { ...process.env, ...env },
    execArgv: [],
    silent: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close');

  await new Promise((resolve, reject) => {
    ended.then(() => reject(new Error(`The server did not start:\n${output}`)));
    child.on('message', async ({ ready, call, method, argument }) => {
      if (ready) resolve();
      // An answer to a process that has been killed goes nowhere.
      else child.send({ call, result: await booking[method](argument) }, () => {});
    });
  });

  return {
    url: env.PUBLIC_URL,
    output: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    kill() {
      child.kill('SIGKILL');
      return ended;
    },
  };
}
