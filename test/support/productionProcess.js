import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from '../../dev/exportApp.js';
import { createClient } from './client.js';
import { waitUntil } from './polling.js';

/** Runs a command as an operator would, with only the given settings. */
export function runAsOperator([command, ...args], env, cwd = ROOT) {
  const { PATH, HOME, PGPASSWORD } = process.env;
  const child = spawn(command, args, { cwd, env: { PATH, HOME, PGPASSWORD, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  return {
    ended,
    output: () => output,
    healthy: () =>
      waitUntil(() => createClient(env.PUBLIC_URL).get('/health'), 60_000).catch((cause) => {
        throw new Error(`The server did not start:\n${output}`, { cause });
      }),
    terminate() {
      child.kill('SIGTERM');
      return ended;
    },
  };
}
