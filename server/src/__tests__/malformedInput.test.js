import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { EXAMPLE_CALLS, makeCall, routeName } from '../../../test/support/exampleCalls.js';
import { newEmail } from '../../../test/support/factories.js';
import { signInForms } from '../../../test/support/signIn.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { events, routes } from '../interfaces.js';

const sumire = await startTestServer({ env: { REQUESTS_PER_MINUTE: '100000' } });
after(sumire.stop);

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 5),
  numRuns: Number(process.env.FUZZ_RUNS ?? 28),
};

const AWKWARD = [
  '\0',
  '\ud800',
  '\udc00',
  '$1',
  "'",
  '\\',
  '"',
  '%',
  '../',
  '\r\n',
  '\u202e',
  '🌸',
  '{}',
  '__proto__',
  ' ',
  'a',
];
const EXTREME = [
  '-1',
  '1e999',
  '99999999999999999999',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  'x'.repeat(5000),
];
const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD) }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...EXTREME),
  fc.uuid(),
);
const anyValue = fc.oneof({ arbitrary: text, weight: 3 }, fc.jsonValue({ maxDepth: 2 }));

/** A good value with one part spoiled, so that the rest gets it past the earlier checks. */
function spoiled(value, replacement = anyValue) {
  if (typeof value === 'string')
    return fc.oneof(
      replacement,
      text.map((more) => value + more),
    );
  if (typeof value !== 'object' || Object.keys(value).length === 0) return replacement;
  const oneChanged = Object.keys(value).map((key) =>
    spoiled(value[key], replacement).map((part) =>
      Object.assign(structuredClone(value), { [key]: part }),
    ),
  );
  return fc.oneof(...oneChanged);
}

const rawBody = fc
  .tuple(
    fc.oneof(
      text,
      fc.uint8Array(),
      fc.json(),
      fc.constant('['.repeat(10_000) + ']'.repeat(10_000)),
    ),
    fc.constantFrom(
      'application/json',
      'application/json; charset=ebcdic',
      'application/x-www-form-urlencoded',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
    ),
  )
  .map(([bytes, type]) => new Blob([bytes], { type }));

const pathSegment = fc.oneof(
  text.map((value) => encodeURIComponent(value.toWellFormed())),
  fc.constantFrom('%', '%ff', '%ed%a0%80'),
);

function publicCall({ form }) {
  const { request } = signInForms(sumire.stranger);
  const fields = { ...request, email: newEmail(), attemptId: randomUUID(), code: '123456' };
  const body = form ? fields : { code: 'grant', codeVerifier: 'v'.repeat(43) };
  return { as: sumire.stranger, params: { name: 'style.css' }, query: request, body };
}

function spoiledCalls(route, { params, query, body }) {
  const ways = [];
  for (const [, name] of route.path.matchAll(/:(\w+)/g)) {
    ways.push(pathSegment.map((value) => ({ params: { ...params, [name]: value } })));
  }
  if (route.query || route.method === 'GET') {
    ways.push(fc.record({ query: spoiled(query ?? { unknown: '' }, text) }));
  }
  if (route.body || route.form) {
    const encode = (fields) => ({ body: route.form ? new URLSearchParams(fields) : fields });
    ways.push({ arbitrary: spoiled(body).map(encode), weight: 5 });
  }
  if (route.method !== 'GET') ways.push(fc.record({ body: rawBody }));
  return fc.oneof(...ways);
}

for (const route of routes) {
  test(`${routeName(route)} answers malformed input with no 500`, async () => {
    const example = EXAMPLE_CALLS[routeName(route)];
    const call = example ? await example(sumire) : publicCall(route);
    if (route.method === 'GET') delete call.body;

    const property = fc.asyncProperty(spoiledCalls(route, call), async (change) => {
      const { status, body } = await makeCall(route, { ...call, ...change });
      // The inbox turns down some well-formed addresses, which the sign-in page reports as a 503.
      assert.ok(status < 500 || (route.form && status === 503), `answered ${status}`);
      if (status >= 400 && !route.failurePage) assert.ok(body.error.code && body.error.message);
    });
    await fc.assert(property, { ...RUNS, endOnFailure: true });
  });
}

test('the socket answers every malformed frame and stays open', async () => {
  const { her, matchId } = await sumire.couple({ her: { paid: true } });
  const socket = await her.connect();
  const frames = Object.keys(events).map((event) =>
    spoiled({ event, id: 'an-id', data: { matchId, clientId: 'first', body: 'Hello' } }),
  );
  const anyBody = text.map((body) => ({ event: 'message:send', data: { matchId, body } }));
  const frame = fc.oneof(
    { arbitrary: fc.oneof(...frames, anyBody, anyValue).map(JSON.stringify), weight: 6 },
    text,
    fc.uint8Array(),
  );

  const property = fc.asyncProperty(frame, async (bytes) => {
    const from = socket.frames.length;
    socket.sendRaw(bytes);
    await socket.request('ping');
    const replies = socket.frames.slice(from).filter(({ event }) => !event.includes(':'));
    assert.equal(replies.length, 2);
    assert.notEqual(replies[0].data.code, 'server_error');
  });
  await fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns * 8 });
});
