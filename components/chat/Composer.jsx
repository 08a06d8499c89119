import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { IconButton, Row } from '@/components/ui';
import { growsWithText, inputBoxStyle } from '@/components/ui/FieldFrame';
import { radius, space, typography } from '@/constants/theme';
import { useConnection } from '@/contexts/ConnectionContext';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useChatDraft } from '@/hooks/useChatDraft';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { countCharacters } from '@/src/utils/characters';

import ChatHint from './ChatHint';

const HEIGHT = 48;

export default function Composer({ store, hint }) {
  const { colors } = useTheme();
  const { isOffline } = useConnection();
  const limit = useSession().limits.message;
  const { text, refusal } = useChatDraft(store);
  const isKeyboardShown = useKeyboardShown();
  const [focused, setFocused] = useState(false);
  const count = countCharacters(text);
  const error = count > limit ? `That’s ${count} characters. Please keep it to ${limit}.` : refusal;
  const canSend = count > 0 && count <= limit && !isOffline;

  // In a browser Enter sends, unless it is confirming a word of Japanese input.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    if (canSend) store.sendDraft();
  }

  return (
    <>
      {Boolean(error) && (
        <ChatHint role="alert" aria-live="assertive" icon="alert-circle" color="error">
          {error}
        </ChatHint>
      )}
      {Boolean(hint) && !error && !isKeyboardShown && (
        <ChatHint icon="lock-closed">{hint}</ChatHint>
      )}
      <Row style={styles.composer}>
        <TextInput
          multiline
          aria-label="Message"
          aria-invalid={Boolean(error)}
          placeholder="Write a message"
          placeholderTextColor={colors.quiet}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={store.type}
          onKeyPress={Platform.select({ web: sendOnEnter })}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[inputBoxStyle(colors, { error, focused }), styles.input, { color: colors.text }]}
        />
        <IconButton
          icon="arrow-up"
          label="Send message"
          variant="primary"
          disabled={!canSend}
          onPress={store.sendDraft}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end', paddingTop: space.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: HEIGHT,
    maxHeight: 120,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...growsWithText,
  },
  send: { width: HEIGHT, height: HEIGHT, borderRadius: radius.field },
});
