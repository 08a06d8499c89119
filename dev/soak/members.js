import { setTimeout as sleep } from 'node:timers/promises';
import seedrandom from 'seedrandom';
import { DAY, later } from '../../server/src/platform/time.js';
import { ANY_TIME_PLACE, CARD_ANSWERS } from '../../test/support/actions.js';
import { createClient } from '../../test/support/client.js';
import { newEmail } from '../../test/support/factories.js';
import { signInForms } from '../../test/support/signIn.js';
import { createConnection } from './connection.js';

/** What the servers acknowledged, for the audit to hold the database against. */
export const createLedger = () => ({
  requests: 0,
  retries: 0,
  faults: [],
  shownPicks: new Set(),
  wants: new Set(),
  matches: new Set(),
  cards: new Set(),
  answers: new Set(),
  accepts: new Set(),
  messages: [],
  codesSent: [],
  codesRefused: 0,
});

async function wantSomeone({ api, ledger }) {
  const { picks } = await api.get('/picks/today');
  for (const { id } of picks) ledger.shownPicks.add(id);
  const pick = picks.find(({ action }) => action === 'none');
  const reply = pick && (await api.post(`/picks/${pick.id}/want`));
  if (reply) ledger.wants.add(pick.id);
  if (reply?.matchId) ledger.matches.add(reply.matchId);
}

async function playCard({ api, ledger }, match) {
  const path = `/matches/${match.id}/questions`;
  if (match.cardTurn === 'answer') {
    const card = (await api.get(path)).cards.find(({ state, mine }) => state === 'sent' && !mine);
    if (await api.post(`${path}/${card.id}/answers`, { answers: CARD_ANSWERS }))
      ledger.answers.add(card.id);
  } else if (match.can.sendCard) {
    const draft = await api.post(path);
    if (await api.post(`${path}/${draft.id}/send`)) ledger.cards.add(draft.id);
  }
}

async function chat(member, { id: matchId }) {
  const clientId = String((member.messagesSent += 1));
  const { message } = await member.api.emit('message:send', {
    matchId,
    clientId,
    body: `Message ${clientId}`,
  });
  member.ledger.messages.push(message);
}

async function planDate({ api, ledger, clock, random }, { id, proposal, can }) {
  const path = `/matches/${id}/proposals`;
  if (can.propose) {
    await api.post(path, { placeId: ANY_TIME_PLACE, startAt: later(clock.now(), 3 * DAY) });
  } else if (proposal.can.reply) {
    if (await api.post(`${path}/${proposal.id}/accept`)) ledger.accepts.add(proposal.id);
  } else if (proposal.can.cancel && random() < 0.3) {
    await api.post(`${path}/${proposal.id}/cancel`);
  }
}

/** Stays connected and keeps wanting, answering, chatting and booking until `over` is aborted. */
export async function playMember({ token }, seed, { over, pauseMs, ...world }) {
  const random = seedrandom.alea(seed);
  const api = createConnection({ ...world, token, random });
  const member = { ...world, api, random, messagesSent: 0 };

  while (!over.aborted) {
    await api.emit('ping');
    await sleep(random() * 2 * pauseMs);
    await wantSomeone(member);
    const { matches } = await api.get('/matches');
    const match = matches[Math.floor(random() * matches.length)];
    if (match) for (const act of [playCard, chat, planDate]) await act(member, match);
  }
  api.close();
}

/** Keeps asking for sign-in codes, which is what an SMTP outage touches. */
export async function playVisitors({ urls, ledger, over }) {
  for (let visit = 0; !over.aborted; visit += 1) {
    const email = newEmail();
    const visitor = createClient(urls[visit % urls.length]);
    const page = await signInForms(visitor, email)
      .askForCode()
      .catch(() => null);
    if (page?.status === 200) ledger.codesSent.push(email);
    else ledger.codesRefused += 1;
    if (page?.status === 500) ledger.faults.push('A server error on the sign-in page');
    await sleep(100);
  }
}
