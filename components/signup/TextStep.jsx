import { useState } from 'react';

import { Button, ChoiceGroup, Field, WizardFrame } from '@/components/ui';
import { countCharacters } from '@/src/utils/characters';

import { isAbout } from './questions';

const QUOTED_HINT = 'A few words are plenty. They may appear in your bio and on question cards.';

/**
 * A posed typed question. `saving` is the mutation that `onAnswer` starts, whose refusal is shown
 * under the text. Other props go to the frame.
 */
export default function TextStep({
  question,
  saving,
  submitLabel,
  onDraft,
  onAnswer,
  footer,
  ...frame
}) {
  const { chapter, prompt, hint = QUOTED_HINT, fieldLabel = 'Your answer', example } = question;
  const { text, draftKey, maxLength, hobbies, hobby } = question;
  const [isMissing, setMissing] = useState(false);
  const refusal = isAbout(saving.error, question) && saving.error.message;

  function draft(changes) {
    setMissing(false);
    if (refusal) saving.reset();
    onDraft(changes);
  }

  function submit() {
    const count = countCharacters(text);
    setMissing(count === 0);
    if (count > 0 && count <= maxLength) onAnswer(text);
  }

  return (
    <WizardFrame
      eyebrow={chapter}
      title={prompt}
      footer={
        <>
          {footer}
          <Button
            label={submitLabel}
            busy={saving.isPending && question.key in saving.variables.answers}
            needsConnection
            onPress={submit}
          />
        </>
      }
      {...frame}
    >
      <Field
        label={fieldLabel}
        value={text}
        placeholder={example && `e.g. ${example}`}
        hint={hint}
        limit={maxLength}
        error={isMissing ? 'Please write something here first.' : refusal}
        // The keyboard would hide the other hobbies before they had been seen.
        autoFocus={!hobbies}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(typed) => draft({ [draftKey]: typed })}
        onSubmitEditing={submit}
      />
      {hobbies && (
        <ChoiceGroup
          chips
          label="Ask me about"
          options={hobbies}
          value={hobby}
          onChange={(favouriteOf) => draft({ favouriteOf })}
        />
      )}
    </WizardFrame>
  );
}
