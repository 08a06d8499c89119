/** Whether the candidate is among the member's unexpired picks. */
export async function isShownToday({ db, clock }, userId, candidateId) {
  const rows = await db.query(
    'SELECT 1 FROM daily_picks WHERE user_id = $1 AND candidate_id = $2 AND expires_at > $3',
    [userId, candidateId, clock.now()],
  );
  return rows.length > 0;
}

export async function wasEverShown({ db }, userId, candidateId) {
  const rows = await db.query(
    'SELECT 1 FROM daily_picks WHERE user_id = $1 AND candidate_id = $2 LIMIT 1',
    [userId, candidateId],
  );
  return rows.length > 0;
}
