import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { insertMembers } from '../../../../dev/population/insertMembers.js';
import { describeMember, inventMembers } from '../../../../dev/population/inventMembers.js';
import { createScratch } from '../../../../dev/server/scratch.js';
import { createClock } from '../../../../dev/server/standIns/clock.js';
import { createClient } from '../../../../test/support/client.js';
import { START } from '../../../../test/support/testServer.js';
import { startSession } from '../../accounts/sessions.js';
import { openContext } from '../../openContext.js';
import { readSettings } from '../../platform/settings.js';

/** Takes everyone so far out of the pool, so that the next members meet only each other. */
export const emptyThePool = ({ db }) =>
  db.query("UPDATE users SET status = 'rejected' WHERE status = 'approved'");

export const shownTo = async (member) =>
  (await member.get('/picks/today')).picks.map((pick) => pick.profile.id);

/** The address of the pick that shows `candidate` to `member` today. */
export async function pickOf(member, candidate) {
  const { picks } = await member.get('/picks/today');
  return `/picks/${picks.find((pick) => pick.profile.id === candidate.id).id}`;
}

export const want = async (member, other) => member.post(`${await pickOf(member, other)}/want`);
export const skip = async (member, other) => member.post(`${await pickOf(member, other)}/skip`);

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

/** Adds many invented members at once. `traits(index)` overrides what was invented. */
export async function addCrowd(ctx, count, traits = () => ({})) {
  const members = inventMembers(count, 'crowd').map((member, index) => ({
    ...describeMember(member, 2027),
    id: randomUUID(),
    ...traits(index),
  }));
  await insertMembers(ctx, members);
  return members;
}

export const signedIn = async ({ ctx, url }, id) => ({
  id,
  ...createClient(url, await startSession(ctx, { id, role: 'member' })),
});

/**
 * What two server processes hold on one database, with no job queue: nothing runs but what the
 * test calls.
 */
export async function openTwoProcesses() {
  const scratch = await createScratch();
  const settings = readSettings(await scratch.environment());
  const clock = createClock({ start: START, running: false });
  const ctx = await openContext({ settings, clock });
  const otherCtx = await openContext({ settings, clock });
  after(async () => {
    await Promise.all([ctx.close(), otherCtx.close()]);
    await scratch.remove();
  });
  return [ctx, otherCtx];
}

/** Does `work` in a transaction and leaves it open. Gives the function that commits it. */
export const holdOpen = ({ db }, work) =>
  new Promise((resolve, reject) => {
    const committed = db.transaction(async () => {
      await work();
      await new Promise((release) => resolve(() => Promise.all([release(), committed])));
    });
    committed.catch(reject);
  });
