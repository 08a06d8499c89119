import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient } from '../../../test/support/client.js';
import { EXAMPLE_CALLS, makeCall, routeName } from '../../../test/support/exampleCalls.js';
import { BIRTH_DATE } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { events, routes } from '../interfaces.js';

const sumire = await startTestServer();
after(sumire.stop);

const withStatus = (status) => () => sumire.member({ status, paid: true });
const PEOPLE = {
  stranger: () => sumire.stranger,
  forger: () => createClient(sumire.url, 'x'.repeat(43)),
  newcomer: sumire.newcomer,
  applicant: withStatus('pending'),
  rejected: withStatus('rejected'),
  member: withStatus('approved'),
  suspended: withStatus('suspended'),
  expelled: withStatus('expelled'),
  left: withStatus('left'),
  reviewer: sumire.reviewer,
};
const APPLICANTS = ['applicant', 'rejected'];
const ANY_STATUS = [...APPLICANTS, 'member', 'suspended', 'expelled', 'left'];

const PUBLIC = [
  'GET /health',
  'GET /auth/sign-in',
  'POST /auth/sign-in/code',
  'POST /auth/sign-in/verify',
  'GET /auth/assets/:name',
  'POST /auth/token',
];

// Stated here a second time on purpose: a slip in a route's own `access` shows as a difference.
const RULES = [
  [
    ['newcomer', 'reviewer', ...ANY_STATUS],
    ['GET /me', 'POST /auth/sign-out'],
  ],
  [['newcomer'], ['POST /eligibility']],
  [
    ANY_STATUS,
    [
      'PUT /me/time-zone',
      'GET /me/notifications',
      'PUT /me/notifications/:topic',
      'POST /me/leave',
      'POST /me/rejoin',
      'GET /membership',
      'POST /membership/refresh',
    ],
  ],
  [
    APPLICANTS,
    [
      'POST /verification/social',
      'POST /verification/id',
      'POST /verification/submit',
      'POST /verification/again',
    ],
  ],
  [
    [...APPLICANTS, 'member'],
    [
      'GET /verification',
      'GET /profile/questions',
      'GET /profile',
      'POST /profile',
      'PATCH /profile/answers',
      'PUT /profile/bio',
      'POST /profile/bio/rewrite',
      'POST /profile/photos',
      'PUT /profile/photos/order',
      'DELETE /profile/photos/:id',
    ],
  ],
  [
    ['member'],
    [
      'PUT /me/push-token',
      'GET /notices',
      'POST /notices/read',
      'GET /picks/today',
      'GET /matches',
      'GET /matches/ended',
      'GET /dates/options',
      'GET /restaurants/:placeId/photo',
    ],
  ],
  // Only the member whose pick or match it is: not even an unrelated member.
  [
    [],
    [
      'POST /picks/:id/want',
      'POST /picks/:id/skip',
      'GET /matches/:id',
      'POST /matches/:id/seen',
      'POST /matches/:id/unmatch',
      'GET /matches/:id/questions',
      'POST /matches/:id/questions',
      'POST /matches/:id/questions/:cardId/regenerate',
      'POST /matches/:id/questions/:cardId/send',
      'POST /matches/:id/questions/:cardId/answers',
      'GET /matches/:id/messages',
      'POST /matches/:id/messages/read',
      'POST /matches/:id/proposals',
      'POST /matches/:id/proposals/:proposalId/accept',
      'POST /matches/:id/proposals/:proposalId/decline',
      'POST /matches/:id/proposals/:proposalId/cancel',
      'POST /reports',
      // Its example asks on behalf of a match.
      'GET /restaurants',
    ],
  ],
  [
    ['reviewer'],
    [
      'GET /photos/:userId/:photoId',
      'GET /staff/applications',
      'GET /staff/applications/:id/id/:side',
      'POST /staff/applications/:id/approve',
      'POST /staff/applications/:id/reject',
      'GET /staff/reports',
      'GET /staff/reports/:id',
      'GET /staff/reports/:id/photos/:photoId',
      'POST /staff/reports/:id/decisions',
    ],
  ],
];

// Refused calls change nothing, so one of each kind serves for all routes.
const outsiders = {};
for (const [kind, make] of Object.entries(PEOPLE)) outsiders[kind] = await make();
await sumire.member({ gender: 'man' });

function assertNothingPrivate(body, ownEmail) {
  const text = JSON.stringify(body).replaceAll(ownEmail, '');
  assert.doesNotMatch(text, /@members\.example/, 'another’s e-mail address');
  assert.ok(!text.includes(BIRTH_DATE), 'a birth date');
  assert.doesNotMatch(text, /"id\/|\/staff\//, 'an ID image');
  assert.doesNotMatch(
    text,
    /"\w*(score|want|like(?!dBy)|birth|reporter|authId)\w*":/i,
    'a private field',
  );
}

for (const route of routes.filter((one) => !PUBLIC.includes(routeName(one)))) {
  const name = routeName(route);
  test(`${name} admits only whom its rule names`, async () => {
    const [admitted] = RULES.find(([, names]) => names.includes(name)) ?? [];
    assert.ok(admitted && EXAMPLE_CALLS[name], 'State this route’s rule and give it an example.');
    const call = await EXAMPLE_CALLS[name](sumire);

    for (const kind of Object.keys(PEOPLE).filter((one) => !admitted.includes(one))) {
      const { status } = await makeCall(route, call, outsiders[kind]);
      const expected = ['stranger', 'forger'].includes(kind) ? [401] : [403, 404];
      assert.ok(expected.includes(status), `${kind} got ${status}`);
    }

    const { status, body } = await makeCall(route, call);
    assert.ok(status < 300, `its own caller got ${status} ${body.error?.code}`);
    if (!name.includes('/staff/') && !Buffer.isBuffer(body))
      assertNothingPrivate(body, call.as.email);

    for (const kind of admitted) {
      const reply = await makeCall(route, call, await PEOPLE[kind]());
      assert.ok(
        reply.status < 300 || [409, 422].includes(reply.status),
        `${kind} got ${reply.status}`,
      );
    }
  });
}

test('the socket and each of its events admit only whom their rules name', async () => {
  assert.deepEqual(Object.keys(events), ['ping', 'message:send']);
  const { matchId } = await sumire.couple();
  const outcomes = {};
  for (const [kind, person] of Object.entries(outsiders)) {
    const socket = await person.connect();
    const send = () => socket.request('message:send', { matchId, body: 'Hello' });
    outcomes[kind] = socket.isOpen() ? (await send()).data.code : await socket.closed;
  }
  assert.deepEqual(outcomes, {
    stranger: 4401,
    forger: 4401,
    newcomer: 4403,
    applicant: 'not_approved',
    rejected: 'not_approved',
    member: 'not_found',
    suspended: 4403,
    expelled: 4403,
    left: 4403,
    reviewer: 4403,
  });
});
