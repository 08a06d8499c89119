import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Sheet } from '@/components/ui';
import { space } from '@/constants/theme';

import TalkingPoints, { TALKING_POINTS_TITLE, talkingPointsOn } from './TalkingPoints';

/** Opens the gathered answers in a sheet, since the cards below it already show each one. */
export default function TalkingPointsRow({ cards, partner }) {
  const [isOpen, setOpen] = useState(false);
  const count = talkingPointsOn(cards).length;
  if (count === 0) return null;

  return (
    <Card style={styles.row}>
      <ListRow
        icon="sparkles-outline"
        label={TALKING_POINTS_TITLE}
        detail={`${count} answers for your date`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={TALKING_POINTS_TITLE} onClose={() => setOpen(false)}>
        <TalkingPoints cards={cards} partner={partner} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: space.md, paddingVertical: 0 },
});
