import { useEffect, useState } from 'react';

import { cardsApi } from '@/src/api/cards';
import { draftStore } from '@/src/services/draftStore';
import { countCharacters } from '@/src/utils/characters';
import { haptics } from '@/src/utils/haptics';

import { useMatchAction } from './useMatchAction';

const BLANK = { step: 0, answers: ['', '', ''] };

const stepAtFault = (error) =>
  BLANK.answers.findIndex((_answer, step) => error?.field === `answers.${step}`);

/**
 * The answers being written to a card, one `step` at a time. Every change is kept on the device
 * until the server has taken all three. Null while what was kept is being read.
 */
export function useAnswerDraft({ matchId, cardId, maxLength }) {
  const name = `answers.${cardId}`;
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    draftStore
      .read(name)
      .catch(() => null)
      .then((kept) => setDraft(kept ?? BLANK));
  }, [name]);

  const sending = useMatchAction(matchId, {
    mutationFn: (answers) => cardsApi.answer(matchId, cardId, answers),
    onSuccess() {
      haptics.success();
      draftStore.remove(name);
    },
  });

  if (!draft) return null;

  function change(changes) {
    const next = { ...draft, ...changes };
    setDraft(next);
    draftStore.write(name, next);
  }

  function showFault(error) {
    if (stepAtFault(error) >= 0) change({ step: stepAtFault(error) });
  }

  const { step, answers } = draft;
  const fault = stepAtFault(sending.error);
  const isRefused = fault === step && sending.variables[step] === answers[step];

  return {
    step,
    answer: answers[step],
    /** Whether each answer is fit to send. */
    ready: answers.map(countCharacters).map((count) => count > 0 && count <= maxLength),
    /** Why the server refused this very answer. */
    refusal: isRefused ? sending.error.message : null,
    /** Why sending failed, when no answer was at fault. */
    failure: fault < 0 ? sending.error?.message : null,
    isSending: sending.isPending,
    write: (text) => change({ answers: answers.map((old, at) => (at === step ? text : old)) }),
    goTo: (next) => change({ step: next }),
    send: () => sending.mutate(answers, { onError: showFault }),
  };
}
