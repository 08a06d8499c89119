import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { haptics } from '@/src/utils/haptics';

import RowContent from './RowContent';
import Touchable from './Touchable';

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function SwitchRow({ label, detail, icon, value, onChange, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.choice();
        onChange(!value);
      }}
      {...props}
    >
      <RowContent icon={icon} label={label} detail={detail}>
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.outline }]}>
          <View style={[styles.thumb, value && styles.on, { backgroundColor: colors.onDark }]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  on: { alignSelf: 'flex-end' },
});
