import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  answerCard,
  CARD_ANSWERS,
  outcomesOf,
  sendCard,
  times,
} from '../../../../test/support/actions.js';
import { refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { HOUR, MINUTE } from '../../platform/time.js';

const sumire = await startTestServer();
after(sumire.stop);

const cardsOf = async (member, path) => (await member.get(`${path}/questions`)).cards;

test('a card goes from private draft to answers that both see, turn by turn', async () => {
  const { her, him, path } = await sumire.couple();
  const turns = () => Promise.all([her, him].map(async (one) => (await one.get(path)).cardTurn));
  const hisSocket = await him.connect();

  const draft = await her.post(`${path}/questions`);
  assert.deepEqual([draft.questions.length, draft.tags.length], [3, 3]);
  assert.deepEqual(await her.post(`${path}/questions`), draft);
  assert.deepEqual(await cardsOf(him, path), []);
  await refused(answerCard(him, path, draft), 404, 'not_found');
  assert.deepEqual(await turns(), ['start', 'start']);

  await her.post(`${path}/questions/${draft.id}/send`);
  await hisSocket.next('card:updated');
  assert.deepEqual(await turns(), ['wait', 'answer']);

  await answerCard(him, path, draft);
  assert.deepEqual(await turns(), ['send', 'start']);
  for (const member of [her, him]) {
    const [{ questions, answers }] = await cardsOf(member, path);
    assert.deepEqual({ questions, answers }, { questions: draft.questions, answers: CARD_ANSWERS });
  }
});

test('cards are listed as they were sent, not as they were drafted', async () => {
  const { her, him, path } = await sumire.couple();
  await her.post(`${path}/questions`);
  const his = await sendCard(him, path);
  sumire.clock.advance(MINUTE);
  const hers = await sendCard(her, path);
  assert.deepEqual(
    (await cardsOf(her, path)).map(({ id }) => id),
    [his.id, hers.id],
  );
});

test('nothing repeats in either direction, discarded drafts included', async () => {
  const { her, him, path } = await sumire.couple();
  const seen = [];
  for (const [sender, recipient] of times(10, (turn) => (turn % 2 ? [him, her] : [her, him]))) {
    const draft = await sender.post(`${path}/questions`);
    const second = await sender.post(`${path}/questions/${draft.id}/regenerate`);
    seen.push(...draft.questions, ...second.questions);
    await answerCard(recipient, path, await sendCard(sender, path));
  }
  assert.equal(new Set(seen).size, 60);
});

test('each misuse has its own error', async () => {
  const { her, him, path } = await sumire.couple();
  const draft = await her.post(`${path}/questions`);
  const regenerate = (who) => who.post(`${path}/questions/${draft.id}/regenerate`);
  const answerWith = (second) => answerCard(him, path, draft, ['Fine.', second, 'Fine.']);

  await regenerate(her);
  await refused(regenerate(her), 409, 'already_regenerated');
  await sendCard(her, path);
  await refused(regenerate(him), 403, 'not_your_card');
  await refused(her.post(`${path}/questions`), 409, 'card_unanswered');
  await refused(answerCard(her, path, draft), 403, 'own_card');
  await assert.rejects(answerWith(' \n'), { code: 'empty', field: 'answers.1' });
  await assert.rejects(answerWith('あ'.repeat(201)), { code: 'too_long', field: 'answers.1' });
  await assert.rejects(answerWith('090-1234-5678'), {
    code: 'contact_details',
    field: 'answers.1',
  });
  await refused(answerCard(await sumire.member(), path, draft), 404, 'not_found');

  await answerWith('🍜'.repeat(200));
  await refused(answerWith('Again.'), 409, 'already_answered');
  sumire.clock.advance(48 * HOUR);
  await refused(her.post(`${path}/questions`), 410, 'match_ended');
});

test('ten simultaneous requests make one draft, one regeneration and one card', async () => {
  const { her, him, path, matchId } = await sumire.couple();
  const drafts = await Promise.all(times(10, () => her.post(`${path}/questions`)));
  assert.equal(new Set(drafts.map(({ id }) => id)).size, 1);

  const tenOf = (action) =>
    outcomesOf(times(10, () => her.post(`${path}/questions/${drafts[0].id}/${action}`)));
  assert.deepEqual(await tenOf('regenerate'), { ok: 1, already_regenerated: 9 });
  assert.deepEqual(await tenOf('send'), { ok: 10 });
  assert.equal(await sumire.db.QuestionCard.count({ where: { matchId } }), 1);
  assert.equal(await sumire.db.Notice.count({ where: { matchId, kind: 'card_received' } }), 1);
  assert.deepEqual(await outcomesOf(times(10, () => answerCard(him, path, drafts[0]))), {
    ok: 1,
    already_answered: 9,
  });
});
