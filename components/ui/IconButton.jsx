import { StyleSheet } from 'react-native';

import { radius, sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  outlined: { ink: 'text', fill: 'card', line: 'hairline' },
  primary: { ink: 'onAccent', fill: 'accent' },
  plain: { ink: 'secondary' },
  onGradient: { ink: 'onDark', fill: 'glass' },
  onPhoto: { ink: 'onDark', fill: 'scrim' },
};

export default function IconButton({ icon, label, variant = 'outlined', style, ...props }) {
  const { colors } = useTheme();
  if (!label) throw new Error('An IconButton needs a label for screen readers.');
  const { ink, fill, line } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        line && { borderWidth: 1, borderColor: colors[line] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={21} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
