import { addDays } from './nextPeriod.js';

// In any zone, also after a change of zone, a current batch's day is this close to the UTC date.
const NEARBY_DAYS = [-2, -1, 0, 1, 2];

/** Has the app of everyone whose current picks hold this member fetch them again. */
export async function refreshPicksShowing({ db, clock, hub }, userId) {
  const now = clock.now();
  const viewers = await db.query(
    'SELECT user_id FROM daily_picks WHERE day = ANY($1) AND candidate_id = $2 AND expires_at > $3',
    [NEARBY_DAYS.map((days) => addDays(now.toISOString(), days)), userId, now],
  );
  const viewerIds = viewers.map((viewer) => viewer.user_id);
  await hub.publish(viewerIds, 'picks:updated');
}

/** Other members' picks of them stay, as a bare id, so that they can still be reported. */
export async function erasePickHistory({ db }, userId) {
  await db.DailyPick.destroy({ where: { userId } });
  await db.PickBatch.destroy({ where: { userId } });
}
