import { fireEvent, screen } from '@testing-library/react-native';

import { refuse } from '@/test/screens/fakeServer';
import { hoursFromNow } from '@/test/screens/fixtures';
import {
  buildCard,
  buildProposal,
  buildRestaurant,
  button,
  MATCH,
  MATCH_SCREEN,
  openMatch,
  PAID,
  press,
} from '@/test/screens/matchFixtures';
import { passTime, pickDateTime } from '@/test/screens/renderApp';

const PROPOSE = `POST ${MATCH}/proposals`;
const area = (key, label) => ({ key, label, timeZone: 'Asia/Tokyo' });
const choice = (name) => screen.getByRole('radio', { name });

const openProposal = (routes) =>
  openMatch('/propose', {
    match: PAID,
    routes: {
      'GET /dates/options': () => ({
        areas: [area('ginza', 'Ginza'), area('ebisu', 'Ebisu')],
        earliest: hoursFromNow(2),
        latest: hoursFromNow(14 * 24),
      }),
      'GET /restaurants': ({ params }) => ({
        restaurants: [
          buildRestaurant(`Sole ${params.area}`, { likedBy: ['me', 'partner'], sample: true }),
          buildRestaurant('Luna', { openNow: null, rating: null, likedBy: ['partner'] }),
          buildRestaurant('Stella', { openNow: false }),
        ],
      }),
      ...routes,
    },
  });

test('a proposal starts from dinner in the partner’s area, and a closed place can’t be chosen', async () => {
  const { server, app, held } = await openProposal();
  const { params } = server.callsTo('GET /restaurants')[0];
  expect(params).toEqual({
    area: 'ebisu',
    matchId: 'match-Hana',
    startAt: expect.stringContaining('T10:00:00.000Z'),
  });
  expect(choice(/Sole/)).toHaveTextContent(/4\.3.*Sample.*Open at 19:00.*You both like Italian/);
  expect(choice(/Luna/)).toHaveTextContent(/Hours unknown.*Hana likes Italian/);
  expect(choice(/Stella/)).toBeDisabled();
  expect(button('Send proposal')).toBeDisabled();

  server.routes[PROPOSE] = () => {
    held.match = { proposal: buildProposal('proposed', { mine: true, can: { withdraw: true } }) };
  };
  fireEvent.press(choice(/Luna/));
  await press('Send proposal');
  expect(server.callsTo(PROPOSE)[0].body).toEqual({ placeId: 'Luna', startAt: params.startAt });
  expect(app.getPathname()).toBe(`${MATCH_SCREEN}/date`);
});

test('a refusal keeps the plan, and another area needs another restaurant', async () => {
  await openProposal({ [PROPOSE]: refuse(422, 'closed', 'It is closed then.', 'startAt') });
  fireEvent.press(choice(/Sole/));
  await press('Send proposal');
  expect(screen.getByText('It is closed then.')).toBeOnTheScreen();
  expect(choice(/Sole/)).toBeChecked();

  await press('Area: Ebisu');
  fireEvent.press(choice('Ginza'));
  await passTime(50);
  expect(choice(/Sole ginza/)).not.toBeChecked();
  expect(button('Send proposal')).toBeDisabled();
  expect(screen.queryByText('It is closed then.')).toBeNull();
});

test('a time outside the window says where the window lies', async () => {
  await openProposal();
  fireEvent.press(choice(/Sole/));
  pickDateTime(/^Day/, new Date(hoursFromNow(-48)));
  expect(screen.getByText(/^Choose a time after/)).toBeOnTheScreen();
  pickDateTime(/^Day/, new Date(hoursFromNow(17 * 24)));
  expect(screen.getByText(/^Choose a time before/)).toBeOnTheScreen();
  expect(button('Send proposal')).toBeDisabled();
});

test('a proposal that crosses with the partner’s gives way to it', async () => {
  const { change } = await openProposal();
  await change({ match: { proposal: buildProposal('proposed', { can: { reply: true } }) } });
  await press('See the plan');
  expect(button('Accept and book')).toBeEnabled();
});

test('the date’s screen follows each state, with the answers to talk about', async () => {
  const cards = [buildCard({ mine: true, state: 'answered', answers: ['Takao', 'Clay', 'Penne'] })];
  const { change } = await openMatch('/date', { cards });
  expect(screen.getByText('No date yet')).toBeOnTheScreen();

  for (const [proposal, ...texts] of [
    [buildProposal('booking'), 'Booking your table'],
    [buildProposal('confirmed', { bookingRef: 'SMR-1' }), 'SMR-1', 'Hana said', 'Takao'],
    [buildProposal('accepted'), 'No table is reserved', /reserve one yourselves/, '2-4-1 Ebisu'],
    [buildProposal('booking_failed'), 'One of you needs a membership to pick another place.'],
    [buildProposal('declined', { mine: true }), /didn’t suit Hana/],
    [buildProposal('cancelled', { past: true }), 'Plan cancelled'],
    [buildProposal('confirmed', { past: true }), 'Your last date'],
  ]) {
    await change({ match: { proposal } });
    for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a booking that runs out of time shows as failed, even if no event says so', async () => {
  const proposal = buildProposal('booking', { bookingDeadline: hoursFromNow(5 / 3600) });
  const { held } = await openMatch('/date', { match: { state: 'date_set', proposal } });
  expect(screen.getByText('Booking your table')).toBeOnTheScreen();
  held.match = { ...PAID, proposal: buildProposal('booking_failed') };
  await passTime(6000);
  await passTime(50);
  expect(button('Pick another place')).toBeEnabled();
});

test('an invitation can be declined from the match', async () => {
  const decline = `${PROPOSE}/proposal-1/decline`;
  const { server, held } = await openMatch('', {
    match: { proposal: buildProposal('proposed', { can: { reply: true } }) },
  });
  server.routes[decline] = () => {
    held.match = { proposal: buildProposal('declined') };
  };
  await press('Decline');
  expect(screen.getByText('Proposal declined')).toBeOnTheScreen();
});

test('withdrawing asks first, and stops asking if the partner accepts meanwhile', async () => {
  const cancel = `${PROPOSE}/proposal-1/cancel`;
  const { server, change } = await openMatch('/date', {
    match: { proposal: buildProposal('proposed', { mine: true, can: { withdraw: true } }) },
    routes: { [cancel]: refuse(500, 'internal', 'Our fault.') },
  });
  await press('Withdraw proposal');
  expect(server.callsTo(cancel)).toEqual([]);
  await press('Withdraw');
  expect(screen.getByText('Our fault.')).toBeOnTheScreen();

  await change({ match: { proposal: buildProposal('booking', { can: { cancel: true } }) } });
  expect(screen.queryByText(/Withdraw your proposal|Cancel this date/)).toBeNull();
});
