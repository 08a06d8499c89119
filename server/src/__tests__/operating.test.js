import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { parseEnv } from 'node:util';
import { ROOT } from '../../../dev/exportApp.js';
import { reservePort } from '../../../dev/server/ports.js';
import { createScratch } from '../../../dev/server/scratch.js';
import { createClient, refused } from '../../../test/support/client.js';
import { createFactories, newEmail } from '../../../test/support/factories.js';
import { waitUntil } from '../../../test/support/polling.js';
import { runAsOperator } from '../../../test/support/productionProcess.js';
import { signInByMail } from '../../../test/support/signIn.js';
import { openContext } from '../openContext.js';
import { readSettings } from '../platform/settings.js';

const scratch = await createScratch();
after(scratch.remove);

const SERVE = ['node', 'server/main.js'];

async function serve(t) {
  const env = await scratch.environment({ LOG_LEVEL: 'info' });
  const server = runAsOperator(SERVE, env);
  t.after(server.terminate);
  await server.healthy();
  const ctx = await openContext({ settings: readSettings(env) });
  t.after(ctx.close);

  const url = env.PUBLIC_URL;
  const signIn = async (email) =>
    createClient(url, await signInByMail(createClient(url), scratch.inbox, email));
  const admin = (...args) => runAsOperator(['node', 'server/admin.js', ...args], env).ended;
  return { ...server, ...createFactories(() => ctx, url), db: ctx.db, signIn, admin };
}

test('two servers that start together migrate once', async (t) => {
  const servers = await Promise.all([serve(t), serve(t)]);
  const applied = servers.flatMap(({ output }) => output().match(/\d{3}-\w+\.sql/g) ?? []);
  assert.deepEqual(applied, await fs.readdir(path.join(ROOT, 'server/src/db/migrations')));
});

test('SIGTERM finishes the request in hand, then exits cleanly', async (t) => {
  const server = await serve(t);
  const { query, transaction } = server.db;
  const member = await server.member();
  let reply;

  await transaction(async () => {
    await query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [member.id]);
    reply = member.put('/profile/bio', { bio: 'Saved while stopping.' });
    await waitUntil(async () => {
      const waiting = await query(
        'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      assert.equal(waiting.length, 1);
    });
    server.terminate();
    await waitUntil(() => assert.match(server.output(), /finishing work in hand/));
  });
  assert.equal((await reply).profile.bio, 'Saved while stopping.');
  assert.equal((await server.ended).exitCode, 0);
});

test('logs hold no address, code, token, id or text', async (t) => {
  const server = await serve(t);
  const { id, email } = await server.member();
  const member = await server.signIn(email);
  const { profile } = await member.put('/profile/bio', { bio: 'Something personal.' });
  await member.get(profile.photos[0]);

  const { output } = await server.terminate();
  assert.match(output, /"route":"\/photos\/:userId\/:photoId","status":200/);
  for (const secret of [id, email, member.token, 'personal']) assert.ok(!output.includes(secret));
  assert.doesNotMatch(
    output,
    new RegExp(`\\b${scratch.inbox.mails.at(-1).subject.slice(0, 6)}\\b`),
  );
});

test('an operator makes and removes a reviewer, and grants a paid period', async (t) => {
  const { admin, member: addMember, signIn } = await serve(t);
  const [email, member] = [newEmail(), await addMember()];

  assert.equal((await admin('make-reviewer', ` ${email.toUpperCase()}`)).exitCode, 0);
  const reviewer = await signIn(email);
  assert.equal((await reviewer.get('/me')).step, 'review');
  await admin('remove-reviewer', email);
  await refused(reviewer.get('/staff/reports'), 401, 'signed_out');
  await refused((await signIn(email)).get('/staff/reports'), 403, 'not_allowed');

  assert.match((await admin('make-reviewer', member.email)).output, /belongs to a member/);
  assert.match((await admin('grant-paid', member.email)).output, /^Usage:/);
  await admin('grant-paid', member.email, '30');
  assert.equal((await member.get('/membership')).tier, 'paid');
});

test('a missing or bad setting stops the server with its name and no secret', async () => {
  const example = parseEnv(await fs.readFile(path.join(ROOT, '.env.example'), 'utf8'));
  const good = await scratch.environment();
  const unreachableUrl = `postgres://sumire:hunter2@127.0.0.1:${await reservePort()}/sumire`;

  for (const [env, message] of [
    [{}, /^DATABASE_URL is not set.\nPUBLIC_URL is not set.\nSECRET_KEY is not set.\n/],
    [example, /^SECRET_KEY is not set.\n$/],
    [{ ...good, PORT: 'eighty', SECRET_KEY: 'hunter2' }, /^SECRET_KEY must .*\nPORT must .*\n$/],
    [
      { ...good, DATABASE_URL: unreachableUrl },
      /^PostgreSQL cannot be reached at DATABASE_URL.*\n$/,
    ],
    [{ ...good, WEB_DIR: good.STORAGE_DIR }, /^WEB_DIR holds no index.html/],
    [{ ...good, PORT: String(scratch.inbox.port) }, /PORT \d+: the port is taken.\n$/],
    [{ ...good, RESTAURANTS_FILE: 'package.json' }, /^The restaurant table .*package.json/],
  ]) {
    const { exitCode, output } = await runAsOperator(SERVE, env).ended;
    assert.match(output, message);
    assert.deepEqual([exitCode, output.includes('hunter2')], [1, false]);
  }
});
