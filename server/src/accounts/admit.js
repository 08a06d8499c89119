import { Op } from 'sequelize';
import { requirePaid } from '../membership/membership.js';
import { signedOut } from '../platform/errors.js';
import { hash, keyedHash } from '../platform/secrets.js';
import { HOUR } from '../platform/time.js';
import { requireAccess } from '../policies/access.js';

const LAST_SEEN_PRECISION = HOUR;

const findSession = ({ db, clock }, token) =>
  db.Session.findOne({
    where: { tokenHash: hash(token), expiresAt: { [Op.gt]: clock.now() } },
    include: db.User,
  });

/**
 * The gate before every route and socket event: session, rate limit, access rule, and for what
 * is `paidFor`, the membership. Nothing is remembered between calls, so changes apply at once.
 */
export async function admit(ctx, { access, limit, paidFor }, { token, ip }) {
  if (access === 'unmetered') return {};
  if (access === 'public') {
    await ctx.limits.requests(keyedHash(ctx.settings, `${ip}`));
    return {};
  }

  const session = token && (await findSession(ctx, token));
  if (!session) throw signedOut();
  const { user } = session;
  await ctx.limits.requests(user?.id ?? session.id);
  requireAccess(access, user);
  if (paidFor) await requirePaid(ctx, user, paidFor);
  if (limit) await ctx.limits[limit](user.id);

  const now = ctx.clock.now();
  if (user && now - user.lastSeenAt >= LAST_SEEN_PRECISION) await user.update({ lastSeenAt: now });
  return { user, session };
}
