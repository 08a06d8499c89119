// A member's row in the queue is locked while their batch is made, so it is only made once.

/** Locks up to `limit` members who are due and whom no other transaction holds. */
export async function lockDueMembers({ db }, now, limit) {
  const rows = await db.query(
    `SELECT user_id FROM pick_queue WHERE due_at <= $1
      ORDER BY due_at, user_id LIMIT $2 FOR UPDATE SKIP LOCKED`,
    [now, limit],
  );
  return rows.map((row) => row.user_id);
}

/** Locks one member, waiting for whoever holds them, and queues them again if they were dropped. */
export async function lockMember({ db, clock }, userId) {
  await db.query(
    `INSERT INTO pick_queue VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET due_at = pick_queue.due_at`,
    [userId, clock.now()],
  );
}

/** Makes each of `[{ userId, expiresAt }]` due at that time. */
export async function requeue({ db }, periods) {
  if (periods.length === 0) return;
  await db.query(
    `INSERT INTO pick_queue SELECT * FROM unnest($1::uuid[], $2::timestamptz[])
     ON CONFLICT (user_id) DO UPDATE SET due_at = excluded.due_at`,
    [periods.map(({ userId }) => userId), periods.map(({ expiresAt }) => expiresAt)],
  );
}

export async function dropFromQueue({ db }, userIds) {
  if (userIds.length === 0) return;
  await db.query('DELETE FROM pick_queue WHERE user_id = ANY($1)', [userIds]);
}
