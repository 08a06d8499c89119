import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Row } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Fact from '../Fact';
import { formatMoment } from '../times';
import { RemovalControl } from './Removable';

const SHOWN_AT_FIRST = 20;

function Message({ message: { id, from, body, createdAt }, names }) {
  const { colors } = useTheme();
  const isTargets = from === 'target';
  const surface = {
    backgroundColor: isTargets ? colors.accentTint : colors.inset,
    borderColor: isTargets ? colors.accentLine : colors.hairline,
  };
  return (
    <Row style={!isTargets && styles.reporters}>
      <View style={[styles.bubble, surface]}>
        <Fact label={`From ${names[from]} · ${formatMoment(createdAt)}`}>{body}</Fact>
      </View>
      {isTargets && <RemovalControl kind="message" id={id} what={`the message “${body}”`} />}
    </Row>
  );
}

export default function MessageEvidence({ messages, names }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? messages : messages.slice(-SHOWN_AT_FIRST);
  return (
    <Card title="Messages">
      {shown.length < messages.length && (
        <Button
          label={`Show all ${messages.length} messages`}
          variant="plain"
          compact
          onPress={() => setShowsAll(true)}
        />
      )}
      {shown.map((message) => (
        <Message key={message.id} message={message} names={names} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reporters: { justifyContent: 'flex-end', paddingLeft: space.xxl },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
