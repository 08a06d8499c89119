import { QueryState, Screen } from '@/components/ui';

/**
 * QueryState for a screen whose frame depends on its data: `children(data)` draws all of it.
 * Other props go to the Screen that is shown until then.
 */
export default function WhenLoaded({ query, children, ...screen }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...screen}>
      <QueryState query={query} />
    </Screen>
  );
}
