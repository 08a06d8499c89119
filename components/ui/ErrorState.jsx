import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ title = 'That didn’t load', message, onRetry }) {
  return (
    <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message}>
      <Button label="Try again" icon="refresh" variant="secondary" onPress={() => onRetry()} />
    </EmptyState>
  );
}
