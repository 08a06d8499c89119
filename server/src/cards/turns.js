/**
 * Whose move it is in each match, as one member sees it: theirs to `answer`, to `wait` for an
 * answer, to `start` with a first card of their own, or free to `send` another.
 */
export async function cardTurns({ db }, userId, matchIds) {
  const rows = await db.query(
    `SELECT match_id,
            bool_or(sender_id <> $1 AND state = 'sent') AS "toAnswer",
            bool_or(sender_id = $1 AND state = 'sent') AS waiting,
            bool_or(sender_id = $1 AND state = 'answered') AS "hasSent"
       FROM question_cards WHERE match_id = ANY($2) GROUP BY match_id`,
    [userId, matchIds],
  );
  const byMatch = new Map(rows.map((row) => [row.match_id, row]));

  return (matchId) => {
    const { toAnswer, waiting, hasSent } = byMatch.get(matchId) ?? {};
    const turn = (toAnswer && 'answer') || (waiting && 'wait') || (hasSent ? 'send' : 'start');
    return { turn, maySend: !waiting };
  };
}
