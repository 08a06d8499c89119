import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient, refused } from '../../../../test/support/client.js';
import { newEmail } from '../../../../test/support/factories.js';
import { signInForms } from '../../../../test/support/signIn.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { DAY, MINUTE } from '../../platform/time.js';

const sumire = await startTestServer();
after(sumire.stop);

async function askForCode(email = newEmail(), typed = email) {
  const forms = signInForms(sumire.stranger, typed);
  const page = await forms.askForCode();
  return { ...forms, page, code: await sumire.inbox.takeCode(email) };
}

const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('a new address gets a sign-up ticket and no user', async () => {
  const email = newEmail();
  const newcomer = await sumire.signIn(email);
  assert.deepEqual(await newcomer.get('/me'), {
    step: 'eligibility',
    user: null,
    membership: null,
    limits: { message: 1000, reportNote: 500, rejectionReason: 500 },
  });
  assert.equal(await sumire.db.User.count({ where: { email } }), 0);
});

test('case, spaces and full-width characters in the address and code do not matter', async () => {
  const member = await sumire.member({ email: 'aki.t+dates@members.example' });
  const forms = await askForCode(member.email, '　ＡＫＩ.T+Dates＠Members.example ');
  const fullWidth = [...forms.code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
  const { token } = await forms.redeem(await forms.enterCode(fullWidth));
  assert.equal((await createClient(sumire.url, token).get('/me')).user.id, member.id);

  const withoutTag = await sumire.signIn('aki.t@members.example');
  assert.equal((await withoutTag.get('/me')).step, 'eligibility');
});

test('known and unknown addresses get the same page', async () => {
  const pageFor = async (email) =>
    (await askForCode(email)).page.body.replaceAll(email, '').replace(/(value|href)="[^"]*"/g, '');
  assert.equal(await pageFor((await sumire.member()).email), await pageFor(newEmail()));
});

test('a code allows five tries, also when they come at once', async () => {
  const forms = await askForCode();
  const replies = await Promise.all(
    Array.from({ length: 9 }, () => forms.enterCode(otherThan(forms.code))),
  );
  assert.equal(replies.filter(({ status }) => status === 422).length, 4);
  assert.equal((await forms.enterCode(forms.code)).status, 410);
});

test('a code works on the fifth try, and only once', async () => {
  const forms = await askForCode();
  for (let tries = 0; tries < 4; tries += 1) await forms.enterCode(otherThan(forms.code));
  assert.equal((await forms.enterCode(forms.code)).status, 303);
  assert.equal((await forms.enterCode(forms.code)).status, 410);
});

test('a code lasts ten minutes', async () => {
  const [prompt, late] = [await askForCode(), await askForCode()];
  sumire.clock.advance(10 * MINUTE - 1);
  assert.equal((await prompt.enterCode(prompt.code)).status, 303);
  sumire.clock.advance(1);
  assert.equal((await late.enterCode(late.code)).status, 410);
});

test('the grant needs its PKCE verifier and works once', async () => {
  const forms = await askForCode();
  const redirect = await forms.enterCode(forms.code);
  assert.match(
    redirect.headers.get('Location'),
    /^sumire:\/\/signed-in\?code=.+&state=some-state$/,
  );
  await refused(forms.redeem(redirect, 'x'.repeat(43)), 410, 'sign_in_expired');
  await forms.redeem(redirect);
  await refused(forms.redeem(redirect), 410, 'sign_in_expired');
});

test('the page returns only to listed addresses', async () => {
  const { request } = signInForms(sumire.stranger, newEmail());
  for (const redirect_uri of ['https://elsewhere.example/signed-in', `${sumire.url}/signed-in/x`]) {
    const query = new URLSearchParams({ ...request, redirect_uri });
    const page = await sumire.stranger.call('GET', `/auth/sign-in?${query}`);
    assert.equal(page.status, 422);
    assert.doesNotMatch(page.body, /<form/);
  }
});

test('a bad address is shown again as text, with the reason', async () => {
  const page = await signInForms(sumire.stranger, '"><b>aki').askForCode();
  assert.equal(page.status, 422);
  assert.match(page.body, /value="&#34;&gt;&lt;b&gt;aki"/);
  assert.match(page.body, /Enter an e-mail address/);
});

test('codes and tokens are stored only as hashes', async () => {
  const forms = await askForCode();
  const attempts = await sumire.db.SignInAttempt.findAll({ raw: true });
  assert.ok(!attempts.flatMap(Object.values).includes(forms.code));
  const { token } = await forms.redeem(await forms.enterCode(forms.code));
  assert.ok(!JSON.stringify(await sumire.db.Session.findAll()).includes(token));
});

test('an address gets ten codes an hour', async () => {
  const forms = signInForms(sumire.stranger, newEmail());
  const pages = await Promise.all(Array.from({ length: 11 }, forms.askForCode));
  const limited = pages.filter(({ status }) => status === 429);
  assert.equal(limited.length, 1);
  assert.match(
    limited[0].body,
    /Too many codes for this address for now. Please try again in 1 hour/,
  );
});

test('signing out ends that session and its socket, and no other', async () => {
  const phone = await sumire.member();
  const laptop = await sumire.signIn(phone.email);
  const [phoneSocket, laptopSocket] = [await phone.connect(), await laptop.connect()];
  await phone.post('/auth/sign-out');
  assert.equal(await phoneSocket.closed, 4401);
  await refused(phone.get('/me'), 401, 'signed_out');
  assert.equal((await laptopSocket.request('ping')).event, 'ok');
});

test('tickets last 30 minutes and sessions 90 days', async () => {
  const [newcomer, member] = [await sumire.newcomer(), await sumire.member()];
  sumire.clock.advance(30 * MINUTE);
  await refused(newcomer.get('/me'), 401, 'signed_out');
  assert.equal((await member.get('/me')).step, 'member');
  sumire.clock.advance(90 * DAY);
  await refused(member.get('/me'), 401, 'signed_out');
});

test('with SMTP down the page says so and keeps the address', async (t) => {
  const cutOff = await startTestServer();
  t.after(cutOff.stop);
  await cutOff.inbox.stop();
  const page = await signInForms(cutOff.stranger, 'aki@members.example').askForCode();
  assert.equal(page.status, 503);
  assert.match(page.body, /value="aki@members.example"[^]*couldn’t send the code/);
});
