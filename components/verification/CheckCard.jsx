import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';

/** One of the two checks. Its icon turns into a tick once it `isReady`. */
export default function CheckCard({ icon, title, explanation, isReady, children }) {
  return (
    <Card>
      <Row gap={space.md}>
        <IconTile icon={isReady ? 'checkmark' : icon} tone={isReady ? 'success' : 'accent'} />
        <Text heading variant="section" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color="secondary">
        {explanation}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
