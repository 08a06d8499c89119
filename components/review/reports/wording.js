/** Stands for a member whose profile has been erased. */
export const ERASED_NAME = 'Former member';

/** Each kind of content that can be removed, and what removing it does. */
const CONTENT = {
  message: { noun: 'message', effect: 'It is taken out of the chat.' },
  card_answers: { noun: 'card’s answers', effect: 'All three answers are taken off the card.' },
  bio: { noun: 'bio', effect: 'It is replaced by one written from their answers.' },
  nickname: { noun: 'nickname', effect: 'It is replaced by a neutral one.' },
  typed_answer: {
    noun: 'typed answer',
    effect: 'It also goes from any bio or question card that quotes it.',
  },
  photo: { noun: 'photo', effect: 'It is deleted from their profile.' },
};

/** The actions on a report as a whole, mildest first. */
export const ACTIONS = {
  dismiss: {
    label: 'Dismiss',
    icon: 'close-circle-outline',
    done: 'Dismissed the report',
    question: () => 'Dismiss this report?',
    effect:
      'It won’t count against the member, and can’t be reopened. A suspension that rests on this report alone is lifted.',
  },
  reinstate: {
    label: 'Reinstate',
    icon: 'play-circle-outline',
    done: 'Reinstated the member',
    question: (name) => `Reinstate ${name}?`,
    effect: 'The suspension is lifted at once, whichever report led to it.',
  },
  suspend: {
    label: 'Suspend',
    icon: 'pause-circle-outline',
    danger: true,
    done: 'Suspended the member',
    question: (name) => `Suspend ${name}?`,
    effect:
      'Until a reviewer reinstates them, they can’t use Sumire and are in nobody’s picks. Any coming date is cancelled.',
  },
  expel: {
    label: 'Expel',
    icon: 'ban-outline',
    danger: true,
    done: 'Expelled the member',
    question: (name) => `Expel ${name}?`,
    effect:
      'All their content is hidden, their matches end, and they can’t join again with this address. This can’t be undone.',
  },
};

/** The words for a decision, whether it is about to be made or is on record. */
export function wordingOf({ action, content }) {
  if (action !== 'remove_content') return ACTIONS[action];
  const { noun, effect } = CONTENT[content.kind];
  return {
    label: 'Remove',
    icon: 'trash-outline',
    danger: true,
    done: `Removed a ${noun}`,
    question: () => `Remove this ${noun}?`,
    effect: `${effect} The member is told, and this report counts against them. This can’t be undone.`,
  };
}
