import { Op } from 'sequelize';
import { CLOSE } from '../platform/hub.js';
import { hash, randomToken } from '../platform/secrets.js';
import { DAY, later, MINUTE } from '../platform/time.js';

const LIFETIME = { member: 90 * DAY, reviewer: 7 * DAY, ticket: 30 * MINUTE };

async function issueToken({ db, clock }, holder, lifetime) {
  const token = randomToken();
  const expiresAt = later(clock.now(), lifetime);
  await db.Session.create({ ...holder, tokenHash: hash(token), expiresAt });
  return token;
}

export const startSession = (ctx, user) =>
  issueToken(ctx, { userId: user.id }, LIFETIME[user.role]);

export const issueTicket = (ctx, email) => issueToken(ctx, { ticketEmail: email }, LIFETIME.ticket);

/** Ends the sessions that `where` selects, and closes their sockets. */
export function endSessions({ db, hub }, where) {
  return db.transaction(async () => {
    const sessions = await db.Session.findAll({ where, attributes: ['id', 'userId'] });
    await db.Session.destroy({ where });
    for (const { id, userId } of sessions) {
      if (userId) await hub.disconnect(userId, CLOSE.signedOut, id);
    }
  });
}

export async function forgetExpiredSignIns(ctx) {
  const expired = { expiresAt: { [Op.lte]: ctx.clock.now() } };
  await ctx.db.SignInAttempt.destroy({ where: expired });
  await endSessions(ctx, expired);
}
