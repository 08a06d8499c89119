import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Duration } from 'luxon';
import { AppError } from './errors.js';
import { DAY, HOUR, MINUTE, SECOND } from './time.js';

function tooMany(what, waitMs) {
  const wait = Duration.fromObject({ minutes: Math.ceil(waitMs / MINUTE) || 1 }, { locale: 'en' });
  const message = `Too many ${what} for now. Please try again in ${wait.rescale().toHuman()}.`;
  return new AppError(429, 'rate_limited', message, { retryAfter: Math.ceil(waitMs / SECOND) });
}

/** Rate limits, counted in PostgreSQL so that every process sees the same count. */
export function createLimits(settings, sequelize) {
  const limiter = (keyPrefix, points, period) =>
    new RateLimiterPostgres({
      storeClient: sequelize,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: period / SECOND,
    });

  const limit = (what, points, period) => {
    const counter = limiter(what, points, period);
    return (key) =>
      counter.consume(key).catch((refused) => {
        throw refused instanceof RateLimiterRes ? tooMany(what, refused.msBeforeNext) : refused;
      });
  };

  return {
    requests: limit('requests', settings.requestsPerMinute, MINUTE),
    signInsFromNetwork: limit('sign-ins from this network', settings.signInsPerHour, HOUR),
    codesForAddress: limit('codes for this address', 10, HOUR),
    uploads: limit('uploads', 60, HOUR),
    reports: limit('reports', 30, DAY),
  };
}

export async function forgetExpiredCounts({ db }) {
  // The limiter keeps real time, whatever clock is handed in.
  await db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
