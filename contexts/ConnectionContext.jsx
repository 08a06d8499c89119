import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { checkReachable } from '@/src/api/client';
import { socket } from '@/src/api/socket';

const RECHECK_MS = 4000;

// NetInfo would otherwise probe an outside address; our own server is the one that matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

const subscribe = (listener) => onlineManager.subscribe(listener);
const readOffline = () => !onlineManager.isOnline();

const ConnectionContext = createContext({ isOffline: false });

export function ConnectionProvider({ children }) {
  const isOffline = useSyncExternalStore(subscribe, readOffline);

  // NetInfo can be wrong after a resume, so its word only prompts a check.
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== onlineManager.isOnline()) checkReachable();
      }),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') socket.wake();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isOffline) {
      socket.wake();
      return undefined;
    }
    const recheck = setInterval(checkReachable, RECHECK_MS);
    return () => clearInterval(recheck);
  }, [isOffline]);

  const connection = useMemo(() => ({ isOffline }), [isOffline]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

/** `{ isOffline }`: true with no network, and also when only the server is out of reach. */
export const useConnection = () => use(ConnectionContext);
