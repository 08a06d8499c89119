import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { outcomesOf, times } from '../../../test/support/actions.js';
import { createClient, refused } from '../../../test/support/client.js';
import { newEmail } from '../../../test/support/factories.js';
import { signInForms } from '../../../test/support/signIn.js';
import { startTestServer } from '../../../test/support/testServer.js';

const LOW_LIMITS = { REQUESTS_PER_MINUTE: '10', SIGN_INS_PER_HOUR: '2' };
const sumire = await startTestServer({ env: LOW_LIMITS });
after(sumire.stop);

async function signInStatuses(url, forwardedFor) {
  const statuses = [];
  for (const chain of forwardedFor) {
    const visitor = createClient(url, null, { 'X-Forwarded-For': chain });
    statuses.push((await signInForms(visitor, newEmail()).askForCode()).status);
  }
  return statuses;
}

test('a member’s requests are counted across servers, and apart from other members’', async () => {
  const member = await sumire.member();
  const clients = [member, createClient((await sumire.addServer()).url, member.token)];
  assert.deepEqual(await outcomesOf(times(14, (n) => clients[n % 2].get('/me'))), {
    ok: 10,
    rate_limited: 4,
  });
  assert.ok(Number((await member.call('GET', '/me')).headers.get('Retry-After')) > 0);
  assert.equal((await (await sumire.member()).get('/me')).step, 'member');
});

test('with no proxy, a forwarded address is not believed', async () => {
  assert.deepEqual(
    await signInStatuses(sumire.url, ['192.0.2.1', '192.0.2.2', '192.0.2.3']),
    [200, 200, 429],
  );
});

test('behind a proxy, visitors are counted apart and cannot pick their own address', async (t) => {
  const proxied = await startTestServer({ env: { ...LOW_LIMITS, TRUSTED_PROXIES: '1' } });
  t.after(proxied.stop);
  const chains = ['192.0.2.1', '192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1', '192.0.2.2'];
  assert.deepEqual(await signInStatuses(proxied.url, chains), [200, 200, 429, 200]);
});

test('an oversized body or frame is refused', async () => {
  const member = await sumire.member();
  await refused(member.put('/profile/bio', { bio: 'x'.repeat(40_000) }), 413, 'too_large');
  const socket = await member.connect();
  socket.sendRaw('x'.repeat(40_000));
  assert.equal(await socket.closed, 1009);
});
