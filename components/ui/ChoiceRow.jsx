import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';

import Choice from './Choice';
import Icon from './Icon';
import RowContent from './RowContent';

export default function ChoiceRow({ label, detail, icon, selected, style, ...props }) {
  return (
    <Choice selected={selected} style={[styles.row, style]} {...props}>
      <RowContent icon={icon} label={label} detail={detail}>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={selected ? 'accent' : 'outline'}
        />
      </RowContent>
    </Choice>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, borderRadius: radius.field },
});
