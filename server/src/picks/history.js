import { REPEAT_AFTER_DAYS } from './ranking/rankPicks.js';

/** What decides when each member's next batch is made: their zone, visits and `previous` batch. */
export async function loadSchedules({ db }, userIds) {
  const rows = await db.query(
    `SELECT id AS "userId", time_zone AS "timeZone", created_at AS "joinedAt",
            last_seen_at AS "lastSeenAt", day::text, expires_at AS "expiresAt"
       FROM users
       LEFT JOIN LATERAL (SELECT day, expires_at FROM pick_batches
                           WHERE user_id = id ORDER BY day DESC LIMIT 1) AS previous ON true
      WHERE id = ANY($1)
      ORDER BY id`,
    [userIds],
  );
  return rows.map(({ day, expiresAt, ...member }) => ({
    ...member,
    previous: day && { day, expiresAt },
  }));
}

/**
 * What the ranking needs of each `{ userId, day }`, in the same order. Picks and skips are read
 * for the last 30 days only, so the cost stays level as the years add up. An older skip no longer
 * matters: by then the one who skipped can be shown the member again.
 */
export async function loadHistories({ db }, periods, now) {
  const rows = await db.query(
    `SELECT to_json(ARRAY(
              SELECT candidate_id FROM daily_picks WHERE user_id = me AND day >= today - $days::int
              UNION ALL SELECT user_b FROM blocks WHERE user_a = me
              UNION ALL SELECT user_a FROM blocks WHERE user_b = me
              UNION ALL SELECT CASE WHEN user_a = me THEN user_b ELSE user_a END FROM matches
                         WHERE me IN (user_a, user_b) AND state IN ('active', 'date_set')
                           AND (state = 'date_set' OR date_deadline > $now))) AS excluded,
            to_json(ARRAY(SELECT from_id FROM likes WHERE to_id = me)) AS "wantedBy",
            to_json(ARRAY(
              SELECT user_id FROM daily_picks
               WHERE candidate_id = me AND action = 'skip' AND day >= today - $days::int
            )) AS "skippedBy"
       FROM unnest($userIds::uuid[], $todays::date[]) WITH ORDINALITY AS asked (me, today, place)
      ORDER BY place`,
    {
      userIds: periods.map(({ userId }) => userId),
      todays: periods.map(({ day }) => day),
      days: REPEAT_AFTER_DAYS,
      now,
    },
  );
  return rows.map(({ excluded, wantedBy, skippedBy }, index) => ({
    day: periods[index].day,
    excluded: new Set(excluded),
    wantedBy: new Set(wantedBy),
    skippedBy: new Set(skippedBy),
  }));
}
