import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext, use, useEffect, useMemo, useState } from 'react';

import { SIGNED_OUT } from '@/constants/steps';
import { accountApi } from '@/src/api/account';
import { authorise } from '@/src/api/client';
import { queryKeys } from '@/src/api/queryKeys';
import { draftStore } from '@/src/services/draftStore';
import { tokenStore } from '@/src/services/tokenStore';

export const SESSION_KEY = 'sumire.token';

const meQuery = { queryKey: queryKeys.me, queryFn: accountApi.me };

function createActions(queryClient, setToken) {
  const refresh = () => queryClient.invalidateQueries({ queryKey: queryKeys.me });

  const adopt = (token) => authorise({ token, onEnded: forget, onStatusChanged: refresh });

  async function forget() {
    authorise(null);
    setToken(null);
    queryClient.clear();
    await Promise.all([tokenStore.remove(SESSION_KEY), draftStore.clear(), Image.clearDiskCache()]);
  }

  async function resume() {
    const token = await tokenStore.read(SESSION_KEY);
    if (token) adopt(token);
    else queryClient.clear();
    setToken(token);
  }

  async function signIn(token) {
    adopt(token);
    await tokenStore.write(SESSION_KEY, token);
    // The token and its step take effect together. On a failure the query below asks again.
    const me = await accountApi.me().catch(() => undefined);
    setToken(token);
    if (me) queryClient.setQueryData(queryKeys.me, me);
    else refresh();
  }

  // This device forgets the session even if the server cannot be told.
  const signOut = () => accountApi.signOut().then(forget, forget);

  return { resume, signIn, signOut, forget, refresh };
}

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  // Undefined until the store has been read; null when signed out.
  const [token, setToken] = useState();
  const [actions] = useState(() => createActions(queryClient, setToken));
  const { data, error } = useQuery({ ...meQuery, enabled: Boolean(token) });

  useEffect(() => {
    if (!isRestoring) actions.resume();
  }, [actions, isRestoring]);

  const session = useMemo(() => {
    const me = token ? data : undefined;
    return {
      ...actions,
      token,
      error,
      step: token === null ? SIGNED_OUT : me?.step,
      user: me?.user ?? null,
      membership: me?.membership ?? null,
      limits: me?.limits ?? {},
    };
  }, [actions, token, data, error]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

/**
 * `{ step, user, membership, limits, token, refresh(), signIn(token), signOut(), forget() }`.
 * After a cold start from the offline cache, `user` holds only its id until the server answers.
 */
export const useSession = () => use(SessionContext);
