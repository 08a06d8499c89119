// How far the dev clock was moved is kept with the data, so a restart never turns time back.

export async function restoreClock({ db, clock }) {
  await db.query('CREATE TABLE IF NOT EXISTS dev_clock_moves (milliseconds bigint NOT NULL)');
  const [{ total }] = await db.query(
    'SELECT coalesce(sum(milliseconds), 0) AS total FROM dev_clock_moves',
  );
  clock.advance(Number(total));
}

export const recordClockMove = ({ db }, duration) =>
  db.query('INSERT INTO dev_clock_moves VALUES ($1)', [duration]);
