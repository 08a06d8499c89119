import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

const STORAGE_KEY = 'sumire.offline';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const KEPT_OFFLINE = [queryKeys.me, queryKeys.picks, queryKeys.matches];

export function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      // A failure is shown with a way to retry; silent retries would stretch the 15 s limit.
      queries: { retry: false, refetchOnReconnect: 'always' },
      // An action fails at once while offline, and never fires later by surprise.
      mutations: { networkMode: 'always' },
    },
  });
  for (const key of KEPT_OFFLINE) {
    client.setQueryDefaults(key, { gcTime: Infinity, staleTime: 30_000 });
  }
  return client;
}

const isMe = (query) => query.queryHash === hashKey(queryKeys.me);

function isKeptOffline(query) {
  const { data } = query.state;
  if (isMe(query)) return data?.step === 'member';
  return data !== undefined && KEPT_OFFLINE.some((key) => hashKey(key) === query.queryHash);
}

const enoughToRoute = ({ step, user, limits }) => ({ step, limits, user: { id: user.id } });

/** The last good reply, marked so that it is fetched again as soon as it is shown. */
function toStored(query) {
  const data = isMe(query) ? enoughToRoute(query.state.data) : query.state.data;
  const state = { ...query.state, data, status: 'success', error: null, isInvalidated: true };
  return { ...query, state };
}

export const discardOfflineCache = () => AsyncStorage.removeItem(STORAGE_KEY);

export const createOfflineCache = () => ({
  maxAge: WEEK_MS,
  dehydrateOptions: { shouldDehydrateQuery: isKeptOffline, shouldDehydrateMutation: () => false },
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEY,
    throttleTime: 250,
    serialize: ({ clientState, ...rest }) =>
      JSON.stringify({
        ...rest,
        clientState: { ...clientState, queries: clientState.queries.map(toStored) },
      }),
  }),
});
