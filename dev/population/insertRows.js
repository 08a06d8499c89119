const ROWS_PER_STATEMENT = 5000;
const CONNECTIONS = 3;

/** Inserts `toRow(item)`, keyed by column name, for each item: far quicker than a model would. */
export async function insertRows(db, table, items, toRow = (item) => item) {
  if (items.length === 0) return;
  const columns = Object.keys(toRow(items[0])).join(', ');
  const sql = `INSERT INTO ${table} (${columns})
               SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`;
  let taken = 0;

  async function insertSlices() {
    while (taken < items.length) {
      const slice = items.slice(taken, (taken += ROWS_PER_STATEMENT));
      await db.query(sql, [JSON.stringify(slice.map((item) => toRow(item)))]);
    }
  }
  await Promise.all(Array.from({ length: CONNECTIONS }, insertSlices));
}
