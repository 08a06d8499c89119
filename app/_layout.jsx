import AppProviders from '@/components/navigation/AppProviders';
import RootNavigator from '@/components/navigation/RootNavigator';

export { default as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
