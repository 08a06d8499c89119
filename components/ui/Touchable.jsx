import { Pressable, StyleSheet } from 'react-native';

import { useConnection } from '@/contexts/ConnectionContext';

/** The base of everything pressable. `needsConnection` disables it while offline. */
export default function Touchable({
  role = 'button',
  disabled,
  busy,
  needsConnection,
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
      style={({ pressed }) => [style, pressed && styles.pressed, unavailable && styles.unavailable]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  unavailable: { opacity: 0.45 },
});
