import { StyleSheet, View } from 'react-native';

import { ListRow, Note } from '@/components/ui';
import { space } from '@/constants/theme';

const RULES = [
  {
    icon: 'calendar-outline',
    label: 'Keep your dates',
    detail: 'No cancelling at the last minute, and no failing to turn up.',
  },
  {
    icon: 'heart-outline',
    label: 'Be kind',
    detail: 'No slander, abuse or sexual content, in messages or on your profile.',
  },
  {
    icon: 'megaphone-outline',
    label: 'Come only to date',
    detail: 'No recruiting, selling or soliciting of any kind.',
  },
  {
    icon: 'lock-closed-outline',
    label: 'Keep details private',
    detail: 'No posting personal information, whether yours or anyone else’s.',
  },
];

/** The rules alone, with no heading or surface, to be set inside a card. */
export default function HouseRules() {
  return (
    <View>
      {RULES.map((rule) => (
        <ListRow key={rule.label} {...rule} />
      ))}
      <Note icon="shield-checkmark" style={styles.note}>
        Breaking a rule leads to removal from Sumire. A reviewer reads every report.
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: space.md },
});
