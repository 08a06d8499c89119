import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, Row } from '@/components/ui';

/** `{ report, choose }` for the evidence below it. */
export const RemovalContext = createContext(null);

/**
 * The button that removes one piece of the reported member's content, or the mark that it has been
 * removed. `what` names the piece for a screen reader.
 */
export function RemovalControl({ kind, id, what }) {
  const { report, choose } = use(RemovalContext);
  const isRemoved = report.decisions.some(
    ({ content }) => content?.kind === kind && content.id === id,
  );

  if (isRemoved) return <Badge label="Removed" tone="error" />;
  if (!report.actions.includes('remove_content')) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={`Remove ${what}`}
      needsConnection
      onPress={() => choose('remove_content', { kind, id })}
    />
  );
}

/** Content with its RemovalControl beside it. */
export default function Removable({ children, ...control }) {
  return (
    <Row>
      <View style={styles.content}>{children}</View>
      <RemovalControl {...control} />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
