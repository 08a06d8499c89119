import { Pressable, StyleSheet } from 'react-native';

import { useConnection } from '@/contexts/ConnectionContext';

/**
 * The base of everything pressable. `needsConnection` disables it while offline; `inert` keeps its
 * look but ignores taps and the keyboard.
 */
export default function Touchable({
  role = 'button',
  disabled,
  busy,
  needsConnection,
  inert,
  style,
  ...props
}) {
  const { isOffline } = useConnection();
  const unavailable = Boolean(disabled || (needsConnection && isOffline));
  return (
    <Pressable
      role={role}
      aria-busy={busy}
      disabled={unavailable || Boolean(busy)}
      style={({ pressed }) => [
        style,
        pressed && !inert && styles.pressed,
        unavailable && styles.unavailable,
      ]}
      {...props}
      {...(inert && { tabIndex: -1, onPress: undefined })}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  unavailable: { opacity: 0.45 },
});
