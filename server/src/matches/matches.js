import { Op } from 'sequelize';
import { notify, retractNotices } from '../notices/notify.js';
import { conflict, gone, notFound } from '../platform/errors.js';
import { HOUR, later, latest } from '../platform/time.js';
import { isLive, membersOf } from '../policies/matchState.js';

const EXPIRY_WARNING = 6 * HOUR;
const TIME_TO_PICK_AGAIN = 12 * HOUR;

/** To an outsider a match does not exist. How it ended is told to neither member. */
export async function findLiveMatch({ db, clock }, userId, matchId, options) {
  const match = await db.Match.findByPk(matchId, options);
  if (!match || !membersOf(match).includes(userId)) throw notFound('match');
  if (!isLive(match, clock.now())) throw gone('match_ended', 'This match has ended.');
  return match;
}

/** Runs `act` with the match locked, so that things done at the same instant take turns. */
export function actInMatch(ctx, userId, matchId, act) {
  const { sequelize, transaction } = ctx.db;
  const bothApproved = sequelize.literal(
    "(SELECT bool_and(status = 'approved') FROM users WHERE users.id IN (user_a, user_b))",
  );
  return transaction(async () => {
    const match = await findLiveMatch(ctx, userId, matchId, {
      attributes: { include: [[bothApproved, 'bothApproved']] },
      lock: 'NO KEY UPDATE',
    });
    if (!match.get('bothApproved')) {
      throw conflict('partner_unavailable', 'Your match isn’t available right now.');
    }
    return act(match);
  });
}

/** The same lock, for the server's own work on a match in any state. */
export const withMatchLocked = ({ db }, matchId, work) =>
  db.transaction(async () => work(await db.Match.findByPk(matchId, { lock: 'NO KEY UPDATE' })));

export const announce = ({ hub }, match, event, data) =>
  hub.publish(membersOf(match), event, { matchId: match.id, ...data });

/** After a date falls through, there is always time left to pick another place. */
export async function reopenMatch({ clock }, match) {
  if (match.state !== 'date_set') return;
  await match.update({
    state: 'active',
    dateDeadline: latest(match.dateDeadline, later(clock.now(), TIME_TO_PICK_AGAIN)),
    expiryWarned: false,
  });
}

export async function markSeen(ctx, userId, matchId) {
  await findLiveMatch(ctx, userId, matchId);
  await ctx.db.query(
    'UPDATE matches SET seen_by = seen_by || $1::uuid WHERE id = $2 AND $1 <> ALL(seen_by)',
    [userId, matchId],
  );
  await retractNotices(ctx, { userId, matchId, kind: 'match_created' });
}

export function warnOfExpiry(ctx) {
  const now = ctx.clock.now();
  return ctx.db.transaction(async () => {
    const matches = await ctx.db.Match.findAll({
      where: {
        state: 'active',
        expiryWarned: false,
        dateDeadline: { [Op.gt]: now, [Op.lte]: later(now, EXPIRY_WARNING) },
      },
      lock: 'NO KEY UPDATE',
      skipLocked: true,
    });
    for (const match of matches) {
      await match.update({ expiryWarned: true });
      await retractNotices(ctx, { matchId: match.id, kind: 'match_created' });
      await notify(ctx, membersOf(match), 'match_expiring', match.id);
    }
  });
}
