import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, buildPicks } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const announcement = (name) => `You and ${name} both want a date.`;

function routesFor(matches) {
  const routes = { 'GET /matches': { matches } };
  for (const match of matches) {
    routes[`POST /matches/${match.id}/seen`] = () => Object.assign(match, { seen: true });
  }
  return routes;
}

async function close() {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await passTime(1000);
}

test('a returned want shows both faces, what they share and the deadline', async () => {
  const { server, app } = await renderApp({ routes: { 'GET /picks/today': buildPicks(['Hana']) } });
  server.routes['POST /picks/pick-Hana/want'] = () => {
    Object.assign(server.routes, routesFor([buildMatch('Hana', { seen: false })]));
    return { action: 'want', matchId: 'match-Hana' };
  };
  await passTime(500);
  fireEvent.press(screen.getByRole('button', { name: 'Want a date' }));
  await passTime(2000);

  expect(screen.getByText(announcement('Hana'))).toBeOnTheScreen();
  for (const label of ['You', 'Hana', 'Hiking, in common', 'Italian, in common']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Yoga')).toBeNull();
  expect(screen.getByText('47h 59m to fix a date')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Send a question card' }));
  await passTime(10);
  expect(app.getPathname()).toBe('/member/match/match-Hana/card');
  expect(screen.queryByText(announcement('Hana'))).toBeNull();
});

test('whoever wanted first gets it live, and not again on the next opening', async () => {
  const { server, app } = await renderApp();
  const routes = routesFor([buildMatch('Hana', { seen: false })]);
  Object.assign(server.routes, routes);
  await server.emit('match:created', { matchId: 'match-Hana' });

  expect(await screen.findByText(announcement('Hana'))).toBeOnTheScreen();
  await close();
  expect(server.callsTo('POST /matches/match-Hana/seen')).toHaveLength(1);

  app.unmount();
  await renderApp({ routes });
  expect(screen.queryByText(announcement('Hana'))).toBeNull();
});

test('matches made while away are announced one after another', async () => {
  await renderApp({
    routes: routesFor(['Hana', 'Mio'].map((name) => buildMatch(name, { seen: false }))),
  });

  expect(await screen.findByText(announcement('Hana'))).toBeOnTheScreen();
  await close();
  expect(screen.getByText(announcement('Mio'))).toBeOnTheScreen();
  await close();
  expect(screen.queryByText('It’s a match')).toBeNull();
});
