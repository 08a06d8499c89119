import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Avatar, Button, Field, Note, Row, Screen, Waves } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useAnswerDraft } from '@/hooks/useAnswerDraft';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { haptics } from '@/src/utils/haptics';
import { matchPath } from '@/src/utils/matches';

import DealtCard from './DealtCard';
import SingleQuestion from './SingleQuestion';
import { addressOf } from './wording';

export default function AnswerForm({ match, card, maxLength }) {
  const draft = useAnswerDraft({ matchId: match.id, cardId: card.id, maxLength });
  const isTyping = useKeyboardShown();
  const [hasMoved, setMoved] = useState(false);
  const scrollRef = useRef(null);
  const refusal = draft?.refusal;

  // On a small screen the counter and the error would otherwise be out of sight.
  useEffect(() => {
    if (isTyping || refusal) scrollRef.current?.scrollToEnd({ animated: false });
  }, [isTyping, refusal]);

  const frame = {
    back: matchPath(match),
    title: addressOf(card, match.partner),
    trailing: <Avatar profile={match.partner} size={sizes.touch} />,
    backdrop: <Waves />,
    scrollRef,
  };
  if (!draft) return <Screen {...frame} />;

  const { step, ready } = draft;
  const stepsLeft = card.questions.length - 1 - step;

  function move(by) {
    haptics.choice();
    setMoved(true);
    draft.goTo(step + by);
    AccessibilityInfo.announceForAccessibility(card.questions[step + by]);
  }

  const forward =
    stepsLeft > 0
      ? { label: 'Next', onPress: () => move(1) }
      : { label: 'Send answers', needsConnection: true, onPress: draft.send };

  const footer = (
    <>
      {Boolean(draft.failure) && (
        <Note tone="error" title="Not sent, but your answers are kept">
          {draft.failure}
        </Note>
      )}
      <Row>
        {step > 0 && (
          <Button
            label="Previous"
            variant="secondary"
            compact={isTyping}
            disabled={draft.isSending}
            onPress={() => move(-1)}
          />
        )}
        <Button
          {...forward}
          compact={isTyping}
          busy={draft.isSending}
          disabled={!ready[step] || Boolean(refusal)}
          style={styles.forward}
        />
      </Row>
    </>
  );

  return (
    <Screen
      {...frame}
      subtitle={`Question ${step + 1} of ${card.questions.length}`}
      footer={footer}
      contentStyle={isTyping ? styles.tight : styles.roomy}
    >
      <DealtCard key={`question ${step}`} beneath={stepsLeft}>
        <SingleQuestion card={card} step={step} ready={ready} compact={isTyping} />
      </DealtCard>
      <Field
        key={`answer ${step}`}
        label="Your answer"
        hideLabel={isTyping}
        placeholder="A sentence or two is plenty"
        multiline
        autoFocus={hasMoved}
        readOnly={draft.isSending}
        limit={maxLength}
        value={draft.answer}
        error={refusal}
        onChangeText={draft.write}
        inputStyle={isTyping && styles.shortInput}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  roomy: { gap: space.xl },
  tight: { gap: space.md, paddingBottom: 0 },
  shortInput: { minHeight: 76 },
  forward: { flex: 1 },
});
