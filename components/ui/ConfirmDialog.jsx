import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { radius, shadows, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import Button from './Button';
import IconTile from './IconTile';
import Note from './Note';
import Overlay from './Overlay';
import Scrim from './Scrim';
import Text from './Text';

/** Asks before something that matters. `children` may hold a Field; `error` shows a failure. */
export default function ConfirmDialog({
  visible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  disabled,
  needsConnection,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { colors } = useTheme();
  if (!visible) return null;

  function cancel() {
    if (!busy) onCancel();
  }

  return (
    <Overlay label={title} onClose={cancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <Scrim onPress={cancel} />
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <ScrollView
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {icon && <IconTile icon={icon} tone={danger ? 'error' : 'accent'} size={52} />}
            <Text heading variant="section">
              {title}
            </Text>
            {Boolean(message) && (
              <Text variant="small" color="secondary">
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {Boolean(error) && <Note tone="error">{error}</Note>}
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              busy={busy}
              disabled={disabled}
              needsConnection={needsConnection}
              onPress={() => onConfirm()}
            />
            <Button label={cancelLabel} variant="plain" compact disabled={busy} onPress={cancel} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '86%',
    borderRadius: radius.sheet,
    boxShadow: shadows.raised,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  // Focus lands here when the dialog opens, which needs no ring.
  scroller: { outlineWidth: 0, outlineStyle: 'solid' },
  actions: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.sm },
});
