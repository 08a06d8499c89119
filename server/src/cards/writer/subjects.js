import { AREAS, CUISINES, HOBBIES, HOBBY_GROUPS } from '../../profiles/choices.js';
import { quoteTypedAnswer } from '../../profiles/typedAnswer.js';
import { BANK } from './bank.js';

const GENERAL_SUBJECTS = Object.entries({
  opener: 'Just for fun',
  story: 'A story',
  table: 'At the table',
}).map(([place, label]) => ({
  fact: null,
  place,
  topic: place === 'table' ? 'cuisine' : place,
  label,
  questions: BANK.general[place],
}));

/** A subject from a picked option, without the questions that would be untrue of the sender. */
function picked(subject) {
  const untrue = subject.isShared ? 'contrast' : 'shared';
  return { ...subject, questions: subject.questions.filter(({ kind }) => kind !== untrue) };
}

function typedSubjects(recipient) {
  const { favouriteOf } = recipient;
  return [
    {
      fact: 'favourite',
      place: 'story',
      topic: favouriteOf,
      label: `A favourite · ${HOBBIES[favouriteOf]}`,
      quote: quoteTypedAnswer(recipient.favourite),
      questions: BANK.favourites[favouriteOf],
    },
    {
      fact: 'workHighlight',
      place: 'story',
      topic: 'work',
      label: 'The working day',
      quote: quoteTypedAnswer(recipient.workHighlight),
      questions: BANK.workHighlight,
    },
    {
      fact: 'wish',
      place: 'table',
      topic: 'wish',
      label: 'Something to try',
      quote: quoteTypedAnswer(recipient.wish),
      questions: BANK.wish,
    },
  ].filter(({ quote }) => quote);
}

function hobbySubjects(sender, recipient, hasFavourite) {
  return Object.keys(HOBBY_GROUPS).map((fact) => {
    const hobby = recipient[fact];
    const isFavouriteKnown = hasFavourite && hobby === recipient.favouriteOf;
    return picked({
      fact,
      place: 'opener',
      topic: hobby,
      label: HOBBIES[hobby],
      isShared: sender[fact] === hobby,
      questions: BANK.hobbies[hobby].filter(
        ({ asksFavourite }) => !(asksFavourite && isFavouriteKnown),
      ),
    });
  });
}

function workSubject(sender, { workAttitude }) {
  const contrasts = BANK.workContrasts[workAttitude][sender.workAttitude] ?? [];
  return picked({
    fact: 'workAttitude',
    place: 'story',
    topic: 'work',
    label: 'Work',
    isShared: sender.workAttitude === workAttitude,
    questions: [...BANK.workAttitudes[workAttitude], ...contrasts],
  });
}

const cuisineSubjects = (sender, recipient) =>
  ['cuisineFirst', 'cuisineSecond'].map((fact) =>
    picked({
      fact,
      place: 'table',
      topic: 'cuisine',
      label: CUISINES[recipient[fact]],
      isShared: [sender.cuisineFirst, sender.cuisineSecond].includes(recipient[fact]),
      questions: BANK.cuisines[recipient[fact]],
    }),
  );

const areaSubject = (sender, { area }) =>
  picked({
    fact: 'area',
    place: 'table',
    topic: 'area',
    label: AREAS[area],
    isShared: sender.area === area,
    questions: BANK.areas[area],
  });

/**
 * Everything that the sender can ask the recipient about. A subject has the `fact` it rests on (a
 * key of the recipient's answers, or null for small talk), its usual `place` on a card, a `topic`
 * that it may share with other subjects, and the `questions` that are true of this pair.
 */
export function subjectsFor(sender, recipient) {
  const typed = typedSubjects(recipient);
  const hasFavourite = typed.some(({ fact }) => fact === 'favourite');
  return [
    ...hobbySubjects(sender, recipient, hasFavourite),
    workSubject(sender, recipient),
    ...cuisineSubjects(sender, recipient),
    areaSubject(sender, recipient),
    ...typed,
    ...GENERAL_SUBJECTS,
  ];
}
