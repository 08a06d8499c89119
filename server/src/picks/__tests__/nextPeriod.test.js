import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { nextPeriod } from '../nextPeriod.js';

const HOUR = 3_600_000;
const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const anyInstant = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});

test('a member who stays put gets every day of the year, from 05:00 to 05:00', () => {
  for (const zone of [
    'America/Santiago',
    'Australia/Lord_Howe',
    'Europe/London',
    'Pacific/Chatham',
  ]) {
    let period = nextPeriod(new Date('2027-01-01'), zone, null);
    for (let count = 0; count < 366; count++) {
      const previous = period;
      period = nextPeriod(previous.expiresAt, zone, previous);
      const start = DateTime.fromJSDate(previous.expiresAt, { zone });
      assert.equal(start.toFormat('yyyy-MM-dd HH:mm'), `${period.day} 05:00`);
    }
  }
});

test('after any change of zone the next batch is a later day, and lasts a whole one', () => {
  fc.assert(
    fc.property(anyInstant, anyZone, anyZone, fc.nat(72), (start, from, zone, hoursLate) => {
      const previous = nextPeriod(start, from, null);
      const now = new Date(previous.expiresAt.getTime() + hoursLate * HOUR);
      const { day, expiresAt } = nextPeriod(now, zone, previous);

      assert.ok(day > previous.day);
      assert.ok(expiresAt - previous.expiresAt >= 23 * HOUR);
      assert.ok(expiresAt > now && expiresAt - now <= 50 * HOUR);
      assert.equal(DateTime.fromJSDate(expiresAt, { zone }).toFormat('HH:mm'), '05:00');
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('crossing the date line never repeats a day', () => {
  const previous = nextPeriod(new Date('2027-06-01T00:00Z'), 'Pacific/Kiritimati', null);
  assert.equal(previous.day, '2027-06-01');
  assert.equal(nextPeriod(previous.expiresAt, 'Pacific/Pago_Pago', previous).day, '2027-06-02');
});
