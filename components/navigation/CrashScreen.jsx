import { ErrorState, Screen } from '@/components/ui';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { discardOfflineCache } from '@/src/api/queryClient';

/** Takes the place of the whole app, providers included, when drawing a screen throws. */
export default function CrashScreen({ retry }) {
  // A cached reply that caused the crash would cause it again on every start.
  const startAfresh = () => discardOfflineCache().then(retry);

  return (
    <ThemeProvider>
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Sorry, that was our fault. Your picks and matches are safe."
          onRetry={startAfresh}
        />
      </Screen>
    </ThemeProvider>
  );
}
