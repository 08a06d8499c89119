import { Op } from 'sequelize';
import { actInMatch, announce, findLiveMatch, withMatchLocked } from '../matches/matches.js';
import { paidAmong } from '../membership/membership.js';
import { membersOf, partnerOf } from '../policies/matchState.js';

const PAGE_SIZE = 50;

const presentMessage = (message) => ({
  id: message.id,
  matchId: message.matchId,
  seq: message.seq,
  senderId: message.senderId,
  clientId: message.clientId,
  body: message.removed ? null : message.body,
  removed: message.removed,
  createdAt: message.createdAt,
});

/** The match's lock hands out sequence numbers with no gaps, and in the order of commits. */
export function sendMessage(ctx, senderId, { matchId, clientId, body }) {
  const { db, hub } = ctx;
  return actInMatch(ctx, senderId, matchId, async (match) => {
    const partnerId = partnerOf(match, senderId);
    const partnerCanRead = (await paidAmong(ctx, [partnerId])).has(partnerId);
    const retried = await db.Message.findOne({ where: { matchId, senderId, clientId } });
    if (retried) return { message: presentMessage(retried), partnerCanRead };

    const seq = ((await db.Message.max('seq', { where: { matchId } })) ?? 0) + 1;
    const message = presentMessage(
      await db.Message.create({
        matchId,
        seq,
        senderId,
        clientId,
        body,
        createdAt: ctx.clock.now(),
      }),
    );
    await hub.publish(partnerCanRead ? membersOf(match) : [senderId], 'message:new', message);
    // A free partner learns that something is waiting, but not what.
    if (!partnerCanRead) await hub.publish([partnerId], 'match:updated', { matchId });
    return { message, partnerCanRead };
  });
}

/** A page, oldest first: the newest, those `before` a sequence number, or those `after` one. */
export async function listMessages(ctx, userId, matchId, { before, after }) {
  const { Message } = ctx.db;
  await findLiveMatch(ctx, userId, matchId);
  const catchingUp = after !== undefined;
  const rows = await Message.findAll({
    where: {
      matchId,
      seq: { [Op.gt]: after ?? 0, ...(before !== undefined && { [Op.lt]: before }) },
    },
    order: [['seq', catchingUp ? 'ASC' : 'DESC']],
    limit: PAGE_SIZE + 1,
    raw: true,
  });
  const page = rows.slice(0, PAGE_SIZE).sort((one, other) => one.seq - other.seq);
  const removed = catchingUp
    ? await Message.findAll({ where: { matchId, removed: true }, attributes: ['id'], raw: true })
    : [];
  return {
    messages: page.map(presentMessage),
    hasMore: rows.length > PAGE_SIZE,
    removedIds: removed.map(({ id }) => id),
  };
}

export async function markRead(ctx, userId, matchId, seq) {
  await findLiveMatch(ctx, userId, matchId);
  await ctx.db.query(
    `UPDATE messages SET read = true
      WHERE match_id = $1 AND sender_id <> $2 AND seq <= $3 AND NOT read`,
    [matchId, userId, seq],
  );
}

export async function unreadCounts({ db }, userId, matchIds) {
  const rows = await db.query(
    `SELECT match_id, count(*)::int FROM messages
      WHERE match_id = ANY($1) AND sender_id <> $2 AND NOT read AND NOT removed GROUP BY match_id`,
    [matchIds, userId],
  );
  const byMatch = new Map(rows.map((row) => [row.match_id, row.count]));
  return (matchId) => byMatch.get(matchId) ?? 0;
}

export const removeMessage = (ctx, { id, matchId }) =>
  withMatchLocked(ctx, matchId, async (match) => {
    await ctx.db.Message.update({ removed: true, body: '' }, { where: { id } });
    await announce(ctx, match, 'message:removed', { id });
  });
