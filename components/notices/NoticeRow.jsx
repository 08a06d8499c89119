import { StyleSheet, View } from 'react-native';

import { IconButton, IconTile, Row, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { kindOf } from '@/src/utils/noticeKinds';

/** A live match's notice just names the partner, since its screen tells the rest. */
export default function NoticeRow({ notice, nickname, onOpen, onDismiss }) {
  const { icon, tone } = kindOf(notice);
  return (
    <Row gap={0}>
      <Touchable onPress={onOpen} style={styles.notice}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="label">{notice.title}</Text>
          <Text variant="caption" color="secondary">
            {nickname ? `With ${nickname}` : notice.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        label={`Dismiss: ${notice.title}`}
        needsConnection
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
