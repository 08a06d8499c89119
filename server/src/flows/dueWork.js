import { forgetExpiredSignIns } from '../accounts/sessions.js';
import { chaseBookings } from '../dates/booking.js';
import { warnOfExpiry } from '../matches/matches.js';
import { renewDueMemberships } from '../membership/membership.js';
import { runDailyPicks } from '../picks/dailyRun.js';
import { reclaimAbandonedJobs } from '../platform/jobs.js';
import { forgetExpiredCounts } from '../platform/limits.js';
import { deleteDueIdImages } from '../screening/applications.js';
import { expireMatches } from './endingMatches.js';
import { eraseDeparted } from './erasure.js';

// What members are waiting on comes first, and what can take long comes last.
const STEPS = [
  chaseBookings,
  expireMatches,
  warnOfExpiry,
  deleteDueIdImages,
  eraseDeparted,
  forgetExpiredSignIns,
  forgetExpiredCounts,
  reclaimAbandonedJobs,
  renewDueMemberships,
  runDailyPicks,
];

/** Does whatever is due by the clock. Safe to repeat, and to run in several processes at once. */
export async function runDueWork(ctx) {
  const failures = [];
  for (const step of STEPS) {
    await step(ctx).catch((err) => {
      ctx.log.warn({ err, step: step.name }, 'due work failed');
      failures.push(err);
    });
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some due work failed');
}
