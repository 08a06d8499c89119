import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openContext } from '../../../server/src/openContext.js';
import { readSettings } from '../../../server/src/platform/settings.js';
import { SECOND } from '../../../server/src/platform/time.js';
import { proposeDate } from '../../../test/support/actions.js';
import { createFactories } from '../../../test/support/factories.js';
import { waitUntil } from '../../../test/support/polling.js';
import { forkServer } from '../../server/process/forkServer.js';
import { createScratch } from '../../server/scratch.js';
import { createBooking } from '../../server/standIns/booking.js';
import { createClock } from '../../server/standIns/clock.js';
import { audit } from '../audit.js';
import { createLedger } from '../members.js';
import { runSoak } from '../runSoak.js';

test('two servers under faults lose and double nothing', async (t) => {
  const scratch = await createScratch();
  t.after(scratch.remove);
  const ledger = await runSoak(scratch, { members: 24, seconds: 20, seed: '1' });

  assert.deepEqual(ledger.faults, []);
  assert.ok(ledger.retries > 0 && ledger.codesRefused > 0, 'the faults were felt');
  assert.ok(ledger.answers.size > 0 && ledger.messages.length > 0 && ledger.accepts.size > 0);
});

test('a server killed during a booking confirms it after a restart, with one table', async (t) => {
  const scratch = await createScratch();
  const env = await scratch.environment();
  const clock = createClock();
  const booking = Object.assign(createBooking(clock), { delayMs: 35 * SECOND });
  const ctx = await openContext({ settings: readSettings(env), clock });
  let server = await forkServer(env, { clock, booking });
  t.after(() => server.kill().then(ctx.close).then(scratch.remove));
  const findings = () => audit({ db: ctx.db, ledger: createLedger(), booking, mails: [] });

  const { her, him, path } = await createFactories(() => ctx, server.url).couple({
    him: { paid: true },
  });
  const proposal = await proposeDate({ clock }, him, path);
  await her.post(`${proposal.path}/accept`);
  await waitUntil(() => assert.ok(booking.wasAsked(proposal.id)));
  await server.kill();
  clock.advance(40 * SECOND);
  assert.match((await findings()).join(), /1 stuck bookings.*1 tables never released/);

  server = await forkServer(env, { clock, booking });
  await waitUntil(async () => assert.equal((await her.get(path)).proposal.state, 'confirmed'));
  assert.deepEqual([...booking.tables.values()], [proposal.id]);
});
