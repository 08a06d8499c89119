import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { answerCard, noticeKinds, report, sendCard } from '../../../../test/support/actions.js';
import { refused } from '../../../../test/support/client.js';
import { startTestServer } from '../../../../test/support/testServer.js';

const sumire = await startTestServer();
after(sumire.stop);

/** A reported man who also has a live match with a bystander. */
async function scene(his) {
  const couple = await sumire.couple({ her: { paid: true }, him: { paid: true, ...his } });
  const bystander = await sumire.member();
  const otherPath = `/matches/${await sumire.match(bystander, couple.him)}`;
  const everyReply = async () =>
    JSON.stringify([
      await bystander.get('/matches'),
      await bystander.get(`${otherPath}/questions`),
      await couple.her.get('/matches/ended'),
      await couple.him.get('/profile'),
      await couple.him.get(`${otherPath}/questions`),
    ]);
  return { ...couple, bystander, otherPath, everyReply };
}

async function assertRemoves({ her, him, everyReply }, content, pattern) {
  const filed = await report(sumire, her, him);
  assert.match(await everyReply(), pattern);
  await filed.decide('remove_content', content);
  assert.doesNotMatch(await everyReply(), pattern);
  assert.equal((await noticeKinds(him))[0], 'content_removed');
}

test('a nickname', async () => {
  await assertRemoves(await scene({ nickname: 'Grubby' }), { kind: 'nickname' }, /Grubby/);
});

test('an edited bio', async () => {
  const people = await scene();
  await people.him.put('/profile/bio', { bio: 'Something grubby.' });
  await assertRemoves(people, { kind: 'bio' }, /grubby/);
});

test('a generated bio goes with the typed answers that it quotes', async () => {
  const people = await scene({
    answers: { wish: 'Grubby things', favourite: '-', workHighlight: '-' },
  });
  await assertRemoves(people, { kind: 'bio' }, /grubby/i);
});

test('a photo, even the only one', async () => {
  const people = await scene();
  const [photo] = (await people.him.get('/profile')).photos;
  await assertRemoves(people, { kind: 'photo', id: photo.id }, new RegExp(photo.id));
  await refused(people.bystander.get(photo.url), 404, 'not_found');
});

for (const cardState of ['sent', 'answered']) {
  test(`a typed answer, also from an edited bio and from a card that is ${cardState}`, async () => {
    const people = await scene({ answers: { wish: 'GRUBBY things.' } });
    const { him, bystander, otherPath } = people;
    await him.put('/profile/bio', { bio: 'Still on my list: “Grubby things”.' });
    let card = await sendCard(bystander, otherPath);
    while (!/grubby/i.test(card.questions.join())) {
      await answerCard(him, otherPath, card);
      card = await sendCard(bystander, otherPath);
    }
    if (cardState === 'answered') await answerCard(him, otherPath, card);

    await assertRemoves(people, { kind: 'typed_answer', id: 'wish' }, /grubby/i);
    const { questions } = (await him.get(`${otherPath}/questions`)).cards.at(-1);
    assert.equal(questions.filter((question) => card.questions.includes(question)).length, 2);
    assert.equal(questions.includes('This question was removed.'), cardState === 'answered');
  });
}

test('a message and a card’s answers, but only the target’s own', async () => {
  const { her, him, path, matchId } = await scene();
  const herSocket = await her.connect();
  const say = async (socket, body) =>
    (await socket.request('message:send', { matchId, body })).data.message;
  const [his, hers] = [await say(await him.connect(), 'Grubby'), await say(herSocket, 'Stop')];
  const card = await answerCard(him, path, await sendCard(her, path));
  const filed = await report(sumire, her, him);

  await refused(filed.decide('remove_content', { kind: 'message', id: hers.id }), 404, 'not_found');
  await filed.decide('remove_content', { kind: 'message', id: his.id });
  await filed.decide('remove_content', { kind: 'card_answers', id: card.id });

  assert.deepEqual(await herSocket.next('message:removed'), { matchId, id: his.id });
  const { body, removed } = await sumire.db.Message.findByPk(his.id);
  assert.deepEqual([body, removed], ['', true]);
  assert.equal((await sumire.db.QuestionCard.findByPk(card.id)).answers, null);
});
