import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/contexts/ServicesContext';
import { SESSION_KEY } from '@/contexts/SessionContext';
import { authorise } from '@/src/api/client';
import { tokenStore } from '@/src/services/tokenStore';

import { startFakeServer } from './fakeServer';
import { buildMe, buildPicks } from './fixtures';

export const storedToken = () => tokenStore.read(SESSION_KEY);

/** Lets `ms` go by on the fake timers that every screen test runs on. */
export const passTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

afterEach(async () => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  authorise(null);
  onlineManager.setOnline(true);
  await Promise.all([AsyncStorage.clear(), tokenStore.remove(SESSION_KEY)]);
});

/**
 * Starts the whole app at `url`, for someone at `step` (null: signed out), against a fake server.
 * Returns that `server`, and the `app` with `getPathname()` and `unmount()`.
 */
export async function renderApp({
  url = '/',
  step = 'member',
  routes,
  services,
  reachable = true,
} = {}) {
  const server = startFakeServer({
    'GET /me': buildMe(step),
    'GET /matches': { matches: [] },
    'GET /picks/today': buildPicks(),
    'GET /notices': { notices: [] },
    ...routes,
  });
  server.reachable = reachable;
  if (step) await tokenStore.write(SESSION_KEY, 'session-token');

  const app = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider {...services}>{children}</ServicesProvider>,
  });
  // The store is read, then the account, then the screen's own data.
  for (let round = 0; round < 4; round++) await passTime(10);
  return { server, app };
}

/** Opens a DateTimeField and chooses a Date in the platform's picker. */
export function pickDateTime(label, date) {
  fireEvent.press(screen.getByRole('button', { name: label }));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  const stillOpen = screen.queryByRole('button', { name: label, expanded: true });
  if (stillOpen) fireEvent.press(stillOpen);
}
