import { z } from 'zod';
import { makeReviewer, removeReviewer } from './src/accounts/reviewers.js';
import { emailAddress } from './src/accounts/schemas.js';
import { findUserByEmail } from './src/accounts/users.js';
import { grantPaidPeriod } from './src/membership/membership.js';
import { openContext } from './src/openContext.js';
import { notFound, SetupError } from './src/platform/errors.js';
import { exitOnRefusal } from './src/platform/exitOnRefusal.js';
import { readSettings } from './src/platform/settings.js';
import { parse, refusal } from './src/platform/validation.js';

const USAGE = `Usage: npm run admin -- <command>
  make-reviewer <e-mail>       Let an address sign in to the reviewer console
  remove-reviewer <e-mail>     Take that away, and sign the reviewer out
  grant-paid <e-mail> <days>   Give a member a paid period, after any they have`;

const dayCount = z
  .string()
  .refine((text) => /^[1-9]\d{0,3}$/.test(text), refusal('days', 'Days run from 1 to 9999.'))
  .transform(Number);

const COMMANDS = {
  async 'make-reviewer'(ctx, email) {
    await makeReviewer(ctx, email);
    return `${email} is a reviewer, and signs in at ${ctx.settings.publicUrl}.`;
  },

  async 'remove-reviewer'(ctx, email) {
    await removeReviewer(ctx, email);
    return `${email} is no longer a reviewer.`;
  },

  async 'grant-paid'(ctx, email, days) {
    const user = await findUserByEmail(ctx, email);
    if (user?.role !== 'member') throw notFound('member');
    const { currentPeriodEnd } = await grantPaidPeriod(ctx, user.id, parse(dayCount, days));
    return `${email} is paid until ${currentPeriodEnd.toISOString()}.`;
  },
};

async function main([name, email, ...rest]) {
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command || !email || command.length !== rest.length + 2) throw new SetupError(USAGE);

  const ctx = await openContext({ settings: { ...readSettings(process.env), logLevel: 'error' } });
  try {
    console.log(await command(ctx, parse(emailAddress, email), ...rest));
  } finally {
    await ctx.close();
  }
}

await main(process.argv.slice(2)).catch(exitOnRefusal);
