import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Toast } from '@/components/ui';
import { ConnectionProvider } from '@/contexts/ConnectionContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { createOfflineCache, createQueryClient } from '@/src/api/queryClient';

export default function AppProviders({ children }) {
  const [queryClient] = useState(createQueryClient);
  const [offlineCache] = useState(createOfflineCache);
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
          <ConnectionProvider>
            <SessionProvider>
              <ToastProvider Host={Toast}>{children}</ToastProvider>
            </SessionProvider>
          </ConnectionProvider>
        </PersistQueryClientProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
