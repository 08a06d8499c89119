import { SECOND } from '../../server/src/platform/time.js';
import { expectHeading, press } from './steps/controls.js';
import { acceptDate, introduceCouple, proposeDate } from './steps/match.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

/** A paid man and a free woman, each looking at their match. */
async function openCouple(sumire, open, hisBrowser) {
  const { her, him, matchId, path } = await introduceCouple(sumire, { him: { paid: true } });
  return {
    hers: await open(her, `/member/match/${matchId}`),
    his: await open(him, `/member/match/${matchId}`, hisBrowser),
    readProposal: async () => (await her.get(path)).proposal,
  };
}

async function startBooking(sumire, { hers, his, readProposal }) {
  const restaurant = await proposeDate(his);
  await acceptDate(hers);
  await expectHeading(hers, restaurant);
  for (const page of [hers, his]) await expectHeading(page, 'Booking your table');
  const { id } = await readProposal();
  await expect.poll(() => sumire.booking.wasAsked(id)).toBe(true);
}

/** Banners leave by themselves, so start looking before causing them. */
const expectBanners = (pages, hasText) =>
  Promise.all(
    pages.map((page) => expect(page.getByRole('alert').filter({ hasText })).toBeVisible()),
  );

test('acceptance 9: an accepted proposal is confirmed in 30 seconds, with a reference', async ({
  sumire,
  open,
}) => {
  sumire.booking.delayMs = 30 * SECOND;
  const couple = await openCouple(sumire, open);
  const { hers, his, readProposal } = couple;
  await startBooking(sumire, couple);

  await Promise.all([
    expectBanners([hers, his], 'Your table is booked'),
    sumire.moveClock(30 * SECOND),
  ]);
  const [bookingRef] = sumire.booking.tables.keys();
  for (const page of [hers, his]) {
    await expectHeading(page, 'Table confirmed');
    await expect(page.getByText(bookingRef)).toBeVisible();
  }
  expect(await readProposal()).toMatchObject({ state: 'confirmed', bookingRef });
  await expectAccessible(hers);

  await press(hers, 'Cancel date');
  await press(hers, 'Cancel the date');
  for (const page of [hers, his]) await expectHeading(page, 'Plan cancelled');
  await expect.poll(() => sumire.booking.tables.size).toBe(0);
});

test('acceptance 10: a booking with no reply for 120 seconds fails, and both are told', async ({
  sumire,
  open,
}) => {
  sumire.booking.mode = 'silent';
  const couple = await openCouple(sumire, open);
  const { hers, his, readProposal } = couple;
  await startBooking(sumire, couple);

  await Promise.all([
    expectBanners([hers, his], 'We couldn’t book that table'),
    sumire.moveClock(120 * SECOND),
  ]);
  for (const page of [hers, his]) await expectHeading(page, 'Booking failed');
  await expect(hers.getByRole('main').getByText(/^Ren can pick another place/)).toBeVisible();
  const failed = await readProposal();
  expect(failed.state).toBe('booking_failed');

  await press(his, 'Pick another place');
  await his.getByRole('radio').nth(1).click();
  await press(his, 'Send proposal');
  await expectHeading(hers, 'You’re invited');
  const next = await readProposal();
  expect(next.startAt).toBe(failed.startAt);
  expect(next.restaurant.name).not.toBe(failed.restaurant.name);
  await expectHeading(his, next.restaurant.name);
});

test('a member abroad chooses and reads the time by the restaurant’s clock', async ({
  sumire,
  open,
}) => {
  const { hers, his, readProposal } = await openCouple(sumire, open, {
    timezoneId: 'America/Los_Angeles',
  });
  await press(his, 'Propose date');
  await his.getByLabel('Day (Tokyo time)').fill('2027-02-06');
  await his.getByLabel('Time (Tokyo time)').fill('12:30');
  await expect(his.getByText(/That’s Fri,? 5 Feb, 19:30 where you are/)).toBeVisible();
  await expect(his.getByRole('radio', { name: /Closed at 12:30/ }).first()).toBeDisabled();
  await expectAccessible(his);
  await his
    .getByRole('radio', { name: /Open at 12:30/ })
    .first()
    .click();
  await press(his, 'Send proposal');

  await expect(hers.getByRole('button', { name: /invited Sat,? 6 Feb, 12:30/ })).toBeVisible();
  await expect(his.getByRole('main').getByText(/^Sat,? 6 Feb, 12:30 Tokyo time$/)).toBeVisible();
  expect((await readProposal()).startAt).toBe('2027-02-06T03:30:00.000Z');
});

test.describe('with no booking service', () => {
  test.use({ serverOptions: { standIns: { booking: undefined } } });

  test('both are told, before and after, that no table is reserved', async ({ sumire, open }) => {
    const { hers, his, readProposal } = await openCouple(sumire, open);
    await press(his, 'Propose date');
    await expect(his.getByText('No table will be reserved')).toBeVisible();
    await press(his, 'Back');
    await proposeDate(his);
    await expect(hers.getByText('No table will be reserved')).toBeVisible();
    await acceptDate(hers);

    for (const page of [hers, his]) {
      await expectHeading(page, 'It’s a date');
      await expect(page.getByRole('main')).toContainText(
        /No table is reserved.*agree on a real place/,
      );
    }
    expect((await readProposal()).state).toBe('accepted');
  });
});
