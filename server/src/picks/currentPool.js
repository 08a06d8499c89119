import { Pool } from './ranking/Pool.js';

const PAGE_SIZE = 2000;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const PICKABLE = `
  SELECT id, gender, seeking_gender AS "seekingGender", birth_date::text AS "birthDate",
         area, to_json(hobbies) AS hobbies, work_attitude AS "workAttitude"
    FROM users JOIN profiles ON user_id = id
   WHERE role = 'member' AND status = 'approved'`;

/** Reads a page at a time, so that requests are answered in between. */
async function loadPool(db) {
  const pool = new Pool();
  for (let after = LOWEST_ID; after;) {
    const page = await db.query(`${PICKABLE} AND id > $1 AND user_id > $1 ORDER BY id LIMIT $2`, [
      after,
      PAGE_SIZE,
    ]);
    for (const member of page) pool.set(member);
    after = page[PAGE_SIZE - 1]?.id;
  }
  return pool;
}

/**
 * Who was changed by transactions that an earlier snapshot could not see. Unlike a timestamp or a
 * counter, this also catches a slow transaction that commits after a later one.
 */
async function changesSince(db, earlierSnapshot) {
  const [changes] = await db.query(
    `SELECT pg_current_snapshot()::text AS snapshot, ARRAY(
       SELECT user_id FROM pool_changes
        WHERE changed_in BETWEEN pg_snapshot_xmin($1) AND pg_snapshot_xmax(pg_current_snapshot())
          AND NOT pg_visible_in_snapshot(changed_in, $1)) AS ids`,
    [earlierSnapshot],
  );
  return changes;
}

async function catchUp(db, cache) {
  const { snapshot, ids } = await changesSince(db, cache.snapshot);
  cache.pool ??= await loadPool(db);
  if (ids.length > 0) {
    const stillPickable = await db.query(`${PICKABLE} AND id = ANY($1)`, [ids]);
    for (const id of ids) cache.pool.delete(id);
    for (const member of stillPickable) cache.pool.set(member);
  }
  cache.snapshot = snapshot;
  return cache.pool;
}

const caches = new WeakMap();

/** This process's pool, holding every change that was committed before the call. */
export function currentPool({ db }) {
  if (!caches.has(db)) caches.set(db, { pool: null, snapshot: null, latest: Promise.resolve() });
  const cache = caches.get(db);
  const takeTurn = () => catchUp(db, cache);
  // Callers take turns, so that an older reading of a member never overwrites a newer one. Each
  // holds its connection before it queues, or those behind it could hold all there are.
  return db.transaction(() => {
    cache.latest = cache.latest.then(takeTurn, takeTurn);
    return cache.latest;
  });
}
