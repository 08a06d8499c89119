import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from '@/contexts/ServicesContext';

const routes = require.context('./app', true, /\.jsx$/);

/** The whole app. An entry point hands in whichever services it has. */
export default function Root({ billing, notifier }) {
  return (
    <ServicesProvider billing={billing} notifier={notifier}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
