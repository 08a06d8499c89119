import { useConnection } from '@/contexts/ConnectionContext';

import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import OfflineState from './OfflineState';

/**
 * Shows `children(data)` whenever a query has data, even after a failed refresh; otherwise the
 * offline, error or loading state. `empty` stands in for data that is an empty array.
 */
export default function QueryState({ query, empty, children }) {
  const { isOffline } = useConnection();
  const { data } = query;

  if (data !== undefined) return empty && data?.length === 0 ? empty : children(data);
  if (isOffline) return <OfflineState />;
  if (query.error) return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  return <LoadingState />;
}
