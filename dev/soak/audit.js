// Each acknowledged id must be among the rows that its query selects.
const KEPT = {
  shownPicks: 'SELECT id FROM daily_picks',
  wants: "SELECT id FROM daily_picks WHERE action = 'want'",
  matches: 'SELECT id FROM matches',
  cards: "SELECT id FROM question_cards WHERE state <> 'draft'",
  answers: 'SELECT id FROM question_cards WHERE answers IS NOT NULL',
  accepts: 'SELECT id FROM date_proposals WHERE accepted_at IS NOT NULL',
};

// Each of these must select nothing.
const IMPOSSIBLE = {
  'pairs matched twice': 'SELECT 1 FROM matches GROUP BY user_a, user_b HAVING count(*) > 1',
  'mutual wants with no match, or matches with no mutual want': `
    SELECT 1 FROM matches FULL JOIN (
      SELECT least(user_id, candidate_id) AS user_a, greatest(user_id, candidate_id) AS user_b
        FROM daily_picks WHERE action = 'want' GROUP BY 1, 2 HAVING count(*) = 2
    ) AS mutual USING (user_a, user_b) WHERE matches.id IS NULL OR mutual.user_a IS NULL`,
  'days with more than five picks':
    'SELECT 1 FROM daily_picks GROUP BY user_id, day HAVING count(*) > 5',
  'days with two batches':
    'SELECT 1 FROM pick_batches GROUP BY user_id, expires_at HAVING count(*) > 1',
  'cards announced twice': `
    SELECT 1 FROM notices WHERE kind = 'card_received' GROUP BY user_id, match_id HAVING count(*) > 1`,
  'chats with a gap': 'SELECT 1 FROM messages GROUP BY match_id HAVING max(seq) <> count(*)',
  'messages out of order': `
    SELECT 1 FROM messages AS one JOIN messages AS other USING (match_id, sender_id)
     WHERE one.seq < other.seq AND one.client_id::int >= other.client_id::int`,
  'matches with two live proposals': `
    SELECT 1 FROM date_proposals WHERE state IN ('proposed', 'booking', 'confirmed')
     GROUP BY match_id HAVING count(*) > 1`,
  'stuck bookings': "SELECT 1 FROM date_proposals WHERE state = 'booking'",
  'matches whose state disagrees with their date': `
    SELECT 1 FROM matches WHERE (state = 'date_set') <>
      EXISTS (SELECT FROM date_proposals WHERE match_id = matches.id AND state = 'confirmed')`,
};

function countMissing(expected, actual) {
  const present = new Set(actual);
  return [...expected].filter((one) => !present.has(one)).length;
}

/** Holds the database against what was acknowledged. Returns a line for each kind of fault. */
export async function audit({ db, ledger, booking, mails }) {
  const counts = {};
  const column = async (sql) => (await db.query(sql)).map((row) => Object.values(row)[0]);

  for (const [name, sql] of Object.entries(KEPT)) {
    counts[`lost ${name}`] = countMissing(ledger[name], await column(sql));
  }
  for (const [name, sql] of Object.entries(IMPOSSIBLE)) counts[name] = (await column(sql)).length;

  const sent = ledger.messages.map(({ id, seq, body }) => `${id} ${seq} ${body}`);
  const stored = await column("SELECT concat_ws(' ', id, seq, body) FROM messages");
  counts['lost messages'] = countMissing(sent, stored);
  counts['doubled messages'] = countMissing(stored, sent);

  const confirmed = await column(
    "SELECT booking_ref FROM date_proposals WHERE state = 'confirmed'",
  );
  counts['confirmed dates with no table'] = countMissing(confirmed, booking.tables.keys());
  counts['tables never released'] = countMissing(booking.tables.keys(), confirmed);
  counts['lost sign-in codes'] = countMissing(
    ledger.codesSent,
    mails.map(({ to }) => to),
  );

  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${count} ${name}`);
}
