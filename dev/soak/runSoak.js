import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { openContext } from '../../server/src/openContext.js';
import { readSettings } from '../../server/src/platform/settings.js';
import { MINUTE, SECOND } from '../../server/src/platform/time.js';
import { createFactories } from '../../test/support/factories.js';
import { waitUntil } from '../../test/support/polling.js';
import { inventMembers } from '../population/inventMembers.js';
import { startInbox } from '../server/inbox.js';
import { forkServer } from '../server/process/forkServer.js';
import { createBooking } from '../server/standIns/booking.js';
import { createClock } from '../server/standIns/clock.js';
import { audit } from './audit.js';
import { createLedger, playMember, playVisitors } from './members.js';

const FIVE_IN_TOKYO = new Date('2027-02-02T05:00+09:00');
const MEMBER_TURNS_PER_SECOND = 60;
const NO_LIMITS = { SIGN_INS_PER_HOUR: '1000000', REQUESTS_PER_MINUTE: '1000000' };

async function addMembers(ctx, count, seed) {
  const { member } = createFactories(() => ctx);
  const members = [];
  for (const { gender, answers } of inventMembers(count, seed)) {
    members.push(
      await member({ gender, paid: true, answers: { ...answers, favouriteOf: answers.evening } }),
    );
  }
  return members;
}

/** Of every eight tables, one is refused and one never answered. */
function unreliable(booking) {
  const modes = [
    'confirm',
    'confirm',
    'fail',
    'confirm',
    'confirm',
    'silent',
    'confirm',
    'confirm',
  ];
  let asked = 0;
  return {
    cancel: booking.cancel,
    book(proposalId) {
      booking.mode = modes[(asked += 1) % modes.length];
      return booking.book(proposalId);
    },
  };
}

const cutConnections = ({ db }) =>
  db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()
        AND backend_type = 'client backend'`,
  );

/** Two server processes on a scratch database, under load and under faults. Returns the ledger. */
export async function runSoak(scratch, { members: count, seconds, seed, say = () => {} }) {
  const envs = [await scratch.environment(NO_LIMITS), await scratch.environment(NO_LIMITS)];
  const clock = createClock({ start: FIVE_IN_TOKYO - 60 * MINUTE });
  const booking = Object.assign(createBooking(clock), { delayMs: 2 * SECOND });
  const ctx = await openContext({ settings: readSettings(envs[0]), clock });
  const inboxes = [scratch.inbox];
  const servers = [];
  const ledger = createLedger();
  const ending = new AbortController();
  const startServer = async (n) =>
    (servers[n] = await forkServer(envs[n], { clock, booking: unreliable(booking) }));
  async function killServer(n) {
    if (!servers[n].isRunning()) ledger.faults.push(`A server crashed:\n${servers[n].output()}`);
    await servers[n].kill();
    ledger.faults.push(...(servers[n].output().match(/^{"level":50.*/gm) ?? []));
  }

  try {
    say(`Adding ${count} members`);
    const members = await addMembers(ctx, count, seed);
    const faults = [
      ['Cutting every database connection', () => cutConnections(ctx)],
      ['Stopping SMTP', () => scratch.inbox.stop()],
      ['Killing the first server, as 05:00 passes', () => killServer(0)],
      ['Starting it again', () => startServer(0)],
      [
        'Starting SMTP again',
        async () => inboxes.push(await startInbox({ port: scratch.inbox.port })),
      ],
      ['Cutting every database connection', () => cutConnections(ctx)],
      ['Killing the second server', () => killServer(1)],
      ['Letting members finish', () => ending.abort()],
    ];
    const interval = (seconds * SECOND) / faults.length;
    clock.advance(FIVE_IN_TOKYO - clock.now() - 3 * interval);
    await Promise.all([0, 1].map(startServer));

    const world = {
      clock,
      ledger,
      urls: servers.map(({ url }) => url),
      over: ending.signal,
      pauseMs: (count / MEMBER_TURNS_PER_SECOND) * SECOND,
    };
    async function injectFaults() {
      for (const [description, inject] of faults) {
        await sleep(interval);
        say(description);
        await inject();
      }
    }
    await Promise.all([
      injectFaults(),
      playVisitors(world),
      ...members.map((member, index) => playMember(member, `${seed} ${index}`, world)),
    ]);

    // The last server dies with bookings in hand, and a new one has to settle them.
    say('Restarting 20 minutes later, and auditing');
    await killServer(0);
    clock.advance(20 * MINUTE);
    await startServer(0);
    const findings = () =>
      audit({ db: ctx.db, ledger, booking, mails: inboxes.flatMap(({ mails }) => mails) });
    await waitUntil(async () => assert.deepEqual(await findings(), []), MINUTE).catch(async () =>
      ledger.faults.push(...(await findings())),
    );
    return ledger;
  } finally {
    ending.abort();
    await Promise.all([...servers.map((server) => server.kill()), inboxes[1]?.stop(), ctx.close()]);
  }
}
