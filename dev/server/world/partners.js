import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DateTime } from 'luxon';
import { answerCard, listCards, openDraft, sendCard } from '../../../server/src/cards/cards.js';
import { listMessages, markRead, sendMessage } from '../../../server/src/chat/messages.js';
import { acceptProposal, propose } from '../../../server/src/dates/proposals.js';
import { recommendRestaurants } from '../../../server/src/dates/recommendations.js';
import { matchOverviews } from '../../../server/src/flows/matchOverview.js';
import { liveMatchesOf } from '../../../server/src/policies/matchState.js';
import { SEEDED_DOMAIN } from './logins.js';

const TURN_INTERVAL_MS = 2000;
const SEEDED = `%@${SEEDED_DOMAIN}`;

// One list for each of a card's three questions, vague enough to follow any of them.
const ANSWERS = [
  [
    'I keep changing my mind on this one. Ask me again over dinner.',
    'The first one I ever tried, and it isn’t close.',
    'There are two, and I’d need your help choosing.',
  ],
  [
    'It’s a long story, and it involves a very patient friend.',
    'Something small that nobody else noticed. Those are the best.',
    'I only worked that out last year, by accident.',
  ],
  [
    'Whatever we can share, and then dessert.',
    'I’m easy, as long as there’s time to talk.',
    'I’ll go first if you promise to go second.',
  ],
];
const REPLIES = [
  'That made me smile.',
  'Tell me more over dinner?',
  'Same here! Which evenings suit you?',
  'I was hoping you’d say that.',
];
const anyOf = (lines) => lines[randomInt(lines.length)];

/** The seeded members want each newcomer, so the very first Want makes a match. */
const wantNewcomers = ({ db, clock }) =>
  db.query(
    `INSERT INTO likes (from_id, to_id, created_at)
     SELECT admirer.id, newcomer.id, $2 FROM users AS admirer, users AS newcomer
      WHERE admirer.email LIKE $1
        AND newcomer.email NOT LIKE $1 AND newcomer.role = 'member'
        AND newcomer.status IN ('pending', 'approved')
        AND NOT EXISTS (SELECT FROM likes WHERE to_id = newcomer.id)`,
    [SEEDED, clock.now()],
  );

async function answerAndAskBack(ctx, userId, match) {
  const cards = await listCards(ctx, userId, match.id);
  const card = cards.find(({ state, senderId }) => state === 'sent' && senderId !== userId);
  await answerCard(ctx, userId, { id: match.id, cardId: card.id }, ANSWERS.map(anyOf));
  if (!match.can.sendCard) return;
  const draft = await openDraft(ctx, userId, match.id);
  await sendCard(ctx, userId, { id: match.id, cardId: draft.id });
}

async function replyInChat(ctx, userId, { id: matchId }) {
  const { seq } = (await listMessages(ctx, userId, matchId, {})).messages.at(-1);
  await markRead(ctx, userId, matchId, seq);
  await sendMessage(ctx, userId, { matchId, clientId: `reply-to-${seq}`, body: anyOf(REPLIES) });
}

async function proposeDinner(ctx, userId, match) {
  const inTokyo = DateTime.fromJSDate(ctx.clock.now(), { zone: 'Asia/Tokyo' });
  const startAt = inTokyo.startOf('day').plus({ days: 3, hours: 19 }).toJSDate();
  const [{ placeId }] = await recommendRestaurants(ctx, userId, {
    area: match.partner.area.key,
    matchId: match.id,
    startAt,
  });
  await propose(ctx, userId, match.id, { placeId, startAt });
}

function takeTurn(ctx, userId, match) {
  const { proposal, cardTurn } = match;
  if (!match.partnerAvailable) return null;
  if (proposal?.can.reply)
    return acceptProposal(ctx, userId, { id: match.id, proposalId: proposal.id });
  if (cardTurn === 'answer') return answerAndAskBack(ctx, userId, match);
  if (match.unreadCount > 0) return replyInChat(ctx, userId, match);
  // A free member cannot propose, so their partner does once a card has come back answered.
  if (!match.partnerPaid && !proposal && cardTurn === 'send')
    return proposeDinner(ctx, userId, match);
  return null;
}

export async function playRound(ctx) {
  await wantNewcomers(ctx);
  const partners = await ctx.db.query(
    `SELECT DISTINCT users.id FROM matches JOIN users ON users.id IN (user_a, user_b)
      WHERE state IN ('active', 'date_set') AND status = 'approved' AND email LIKE $1`,
    [SEEDED],
  );
  for (const { id } of partners) {
    const matches = await matchOverviews(ctx, id, await liveMatchesOf(ctx, id));
    for (const match of matches) await takeTurn(ctx, id, match);
  }
}

/** Plays the seeded members, by the product's own rules, until the server stops. */
export async function playPartners(ctx) {
  while (!ctx.stopping.aborted) {
    await playRound(ctx).catch(
      (err) => ctx.stopping.aborted || ctx.log.warn({ err }, 'a seeded partner missed a turn'),
    );
    await sleep(TURN_INTERVAL_MS, null, { ref: false });
  }
}
