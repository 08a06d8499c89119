import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { SECOND, withinTime } from '../platform/time.js';
import { KINDS, presentNotice } from './kinds.js';

/**
 * @typedef {object} Notifier
 * @property {(userId: string, notice: object) => Promise<void>} send Pushes `{ id, kind, title,
 *   body, matchId, createdAt, pushTokens }` to a member's devices. A rejection is tried again.
 */

const PUSH_PATIENCE = 5 * SECOND;

/** Stores a notice for those who have not switched its topic off, and announces it. */
export async function notify(ctx, userIds, kind, matchId = null) {
  const stored = { id: randomUUID(), kind, matchId, createdAt: ctx.clock.now() };
  const rows = await ctx.db.query(
    `INSERT INTO notices (user_id, id, kind, match_id, created_at)
     SELECT id, $id, $kind, $matchId, $createdAt FROM users
      WHERE id = ANY($userIds) AND NOT muted_topics @> ARRAY[$topic::text]
     RETURNING user_id`,
    { ...stored, userIds, topic: KINDS[kind].topic },
  );
  const recipients = rows.map((row) => row.user_id);
  const notice = presentNotice(stored);

  await ctx.hub.publish(recipients, 'notice:new', notice);
  if (ctx.notifier) {
    const pushes = recipients.map((userId) => ({ userId, notice }));
    await ctx.jobs.addEach('pushNotice', pushes, { maxAttempts: 5 });
  }
}

/** A job, so that a slow or failing notifier never holds up the action behind the notice. */
export async function pushNotice({ db, notifier }, { userId, notice }) {
  const devices = await db.Session.findAll({ where: { userId, pushToken: { [Op.ne]: null } } });
  const pushTokens = devices.map((session) => session.pushToken);
  await withinTime(PUSH_PATIENCE, notifier.send(userId, { ...notice, pushTokens }));
}

/** Drops unread notices, once they are read or no longer true. */
export async function retractNotices({ db }, where) {
  await db.Notice.destroy({ where });
}

/** A token lives on its session, so signing out stops the pushes to that device. */
export function registerPushToken({ db }, session, pushToken) {
  return db.transaction(async () => {
    await db.query('UPDATE sessions SET push_token = NULL WHERE push_token = $1', [pushToken]);
    await db.Session.update({ pushToken }, { where: { id: session.id } });
  });
}
