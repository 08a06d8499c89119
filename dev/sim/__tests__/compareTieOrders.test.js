import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareTieOrders } from '../compareTieOrders.js';

test('the order of ties makes half as many matches again, at 5,000 members over 14 days', () => {
  const { uplift, product, idOrder } = compareTieOrders({ members: 5000, days: 14, seed: '1' });
  assert.ok(uplift >= 1.5, `the uplift is ${uplift}`);
  assert.ok(product.wantsShownBack > idOrder.wantsShownBack);
});

test('the seed alone decides the outcome', () => {
  const run = (seed) => compareTieOrders({ members: 200, days: 3, seed });
  assert.deepEqual(run('a'), run('a'));
  assert.notDeepEqual(run('a'), run('b'));
});
