import EmptyState from './EmptyState';

export default function OfflineState() {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="We can’t reach Sumire"
      message="Check your connection. This will load by itself as soon as you’re back."
    />
  );
}
