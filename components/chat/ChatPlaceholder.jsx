import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui';

/** An EmptyState in the messages' place. It scrolls, as a small phone leaves it little room. */
export default function ChatPlaceholder(props) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
