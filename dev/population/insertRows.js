const ROWS_PER_STATEMENT = 5000;
const CONNECTIONS = 3;

/** Inserts plain rows, keyed by column name, far quicker than a model would. */
export async function insertRows(db, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]).join(', ');
  const sql = `INSERT INTO ${table} (${columns})
               SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`;
  let taken = 0;

  async function insertSlices() {
    while (taken < rows.length) {
      const slice = rows.slice(taken, (taken += ROWS_PER_STATEMENT));
      await db.query(sql, [JSON.stringify(slice)]);
    }
  }
  await Promise.all(Array.from({ length: CONNECTIONS }, insertSlices));
}
