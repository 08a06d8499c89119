import { keyedHash } from '../platform/secrets.js';

export const authIdFor = ({ settings }, email) => keyedHash(settings, email);

export const findUserByEmail = (ctx, email, options) =>
  ctx.db.User.findOne({ where: { authId: authIdFor(ctx, email) }, ...options });

/** After erasure only the keyed hash of the address is left. */
export const isErased = (user) => user.email === null;

export function createUser(ctx, { email, ...fields }) {
  const now = ctx.clock.now();
  return ctx.db.User.create({
    authId: authIdFor(ctx, email),
    email,
    role: 'member',
    status: 'pending',
    createdAt: now,
    lastSeenAt: now,
    ...fields,
  });
}
