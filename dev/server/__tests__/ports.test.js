import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertPortIsFree, reservePort } from '../ports.js';

test('a reserved port can be bound', async () => {
  const port = await reservePort();

  await assert.doesNotReject(assertPortIsFree(port));
});

test('a port is not reserved twice, even while it is unbound', async () => {
  const firstPort = await reservePort();
  const secondPort = await reservePort();

  assert.notEqual(secondPort, firstPort);
});
