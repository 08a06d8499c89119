import { fireEvent, screen } from '@testing-library/react-native';

import { buildPicks } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

// Longer than the offline cache's write throttle, so that the malformed response is persisted.
const CACHE_WRITE_DELAY_MS = 5000;

async function renderCrashedApp() {
  const malformedPicks = { ...buildPicks(), picks: null };
  const { server } = await renderApp({ routes: { 'GET /picks/today': malformedPicks } });
  await passTime(CACHE_WRITE_DELAY_MS);
  return server;
}

// React logs every error that an error boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a render error shows the crash screen', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('retry discards the cached response that caused the error', async () => {
  const server = await renderCrashedApp();
  server.routes['GET /picks/today'] = buildPicks(['Hana']);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Want a date' })).toBeOnTheScreen();
});
