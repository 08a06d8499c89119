import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused, upload } from '../../../../test/support/client.js';
import { ANSWERS, portrait } from '../../../../test/support/factories.js';
import { startTestServer } from '../../../../test/support/testServer.js';

const sumire = await startTestServer();
after(sumire.stop);

const ABOUT = { gender: 'man', seekingGender: 'man', nickname: 'Ren' };
const save = (person, answers, more) => person.patch('/profile/answers', { answers, ...more });

test('sign-up resumes on another device and ends with a generated bio', async () => {
  const phone = await sumire.starter();
  await Promise.all(Object.entries(ANSWERS).map(([key, value]) => save(phone, { [key]: value })));

  const laptop = await sumire.signIn(phone.email);
  assert.deepEqual((await laptop.get('/profile')).answers, ANSWERS);
  await assert.rejects(laptop.post('/profile'), { code: 'unanswered', field: 'answers.gender' });
  await save(laptop, ABOUT);
  await refused(laptop.post('/profile'), 422, 'no_photo');
  await laptop.post('/profile/photos', upload({ photo: await portrait() }));

  const { profile, bioEdited, answers } = await laptop.post('/profile');
  assert.ok(profile.bio.length >= 140);
  assert.equal(bioEdited, false);
  assert.deepEqual(answers, { ...ANSWERS, ...ABOUT });
  assert.deepEqual(profile.badges, []);
  assert.deepEqual((await laptop.post('/profile')).profile, profile);
  assert.equal((await laptop.get('/me')).step, 'verification');
});

test('changed answers rewrite a generated bio, and changing them back restores it', async () => {
  const member = await sumire.member();
  const before = await member.get('/profile');
  const changed = await save(member, {
    area: 'ueno',
    cuisineFirst: 'thai',
    cuisineSecond: 'korean',
  });
  assert.equal(changed.profile.area.label, 'Ueno');
  assert.doesNotMatch(changed.profile.bio, /Ebisu|Italian|sushi/i);
  assert.deepEqual(await save(member, ANSWERS), before);
});

test('an edited bio is replaced only when the member says so', async () => {
  const member = await sumire.member();
  const bio = 'My own words.\nAnd $1 more, with ‘quotes’ and <b>tags</b>.';
  await member.put('/profile/bio', { bio });

  assert.equal((await save(member, { area: 'ueno' })).profile.bio, bio);
  await refused(member.post('/profile/bio/rewrite'), 409, 'bio_edited');
  const rewritten = await member.post('/profile/bio/rewrite', { replaceEditedBio: true });
  assert.equal(rewritten.bioEdited, false);
  assert.notEqual((await member.post('/profile/bio/rewrite')).profile.bio, rewritten.profile.bio);

  await member.put('/profile/bio', { bio });
  assert.equal(
    (await save(member, { area: 'ginza' }, { replaceEditedBio: true })).bioEdited,
    false,
  );
});

test('lengths count characters, not bytes or halves of emoji', async () => {
  const member = await sumire.member();
  const { profile } = await member.put('/profile/bio', { bio: ` ${'🌸'.repeat(500)}\n` });
  assert.equal(profile.bio, '🌸'.repeat(500));
  await refused(member.put('/profile/bio', { bio: '菫'.repeat(501) }), 422, 'too_long');
  assert.equal(
    (await save(member, { nickname: 'か\u3099'.repeat(20) })).profile.nickname,
    'が'.repeat(20),
  );
  await refused(save(member, { nickname: 'x'.repeat(21) }), 422, 'too_long');
  await refused(save(member, { nickname: '\u200b　' }), 422, 'empty');
  await refused(save(member, { wish: 'x'.repeat(61) }), 422, 'too_long');
});

test('contact details are refused in a nickname, an answer and a bio, naming the field', async () => {
  const member = await sumire.member();
  const code = 'contact_details';
  await assert.rejects(save(member, { nickname: 'aki@example.com' }), {
    code,
    field: 'answers.nickname',
  });
  await assert.rejects(save(member, { wish: '090-1234-5678' }), { code, field: 'answers.wish' });
  await assert.rejects(member.put('/profile/bio', { bio: 'See example.com/me' }), {
    code,
    message: /looks like a link/,
  });
});

test('answers that disagree are refused, and nothing is changed', async () => {
  const member = await sumire.member();
  const before = await member.get('/profile');
  await refused(save(member, { cuisineSecond: 'italian', gender: 'man' }), 422, 'same_cuisine');
  await refused(save(member, { evening: 'cooking' }), 422, 'favourite_outdated');
  assert.deepEqual(await member.get('/profile'), before);
  await save(member, { evening: 'cooking', favouriteOf: 'cooking', favourite: 'Gyoza' });
});
