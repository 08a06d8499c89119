import { ErrorState, Screen } from '@/components/ui';
import { ThemeProvider } from '@/contexts/ThemeContext';

/** Takes the place of the whole app, providers included, when drawing a screen throws. */
export default function CrashScreen({ retry }) {
  return (
    <ThemeProvider>
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Sorry, that was our fault. Your picks and matches are safe."
          onRetry={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
