import seedrandom from 'seedrandom';
import { subjectsFor } from './subjects.js';

/** A card's arc: an easy opener, then a story or a value, then a step towards the table. */
const PLACES = ['opener', 'story', 'table'];

/** A first card each way, and the regeneration of each. */
const OPENING_DRAWS = 4;

/** Separate topics, but two of them together make a card that is mostly about food. */
const FOOD_TOPICS = ['cooking', 'baking', 'cuisine'];

/** The ways in which questions can sound alike. */
const SHAPES = ['kind', 'firstWord', 'questionWord'];

/** Two alike questions can leave no unlike third; the card is then started again. */
const MAX_RESTARTS = 8;

/** Narrows the options by each preference in turn, passing over any that nothing left would meet. */
const prefer = (options, ...preferences) =>
  preferences.reduce((left, suits) => (left.some(suits) ? left.filter(suits) : left), options);

function lowest(options, measure) {
  const least = Math.min(...options.map(measure));
  return options.filter((option) => measure(option) === least);
}

const countAlike = (card, question, shape) =>
  card.filter((drawn) => drawn.question[shape] === question[shape]).length;

const keepsVariety = (card, question) =>
  SHAPES.every((shape) => countAlike(card, question, shape) < 2);

const isVaried = ([first, ...others]) => keepsVariety(others, first.question);

// Having your own words read back wears thin twice as fast as anything else.
const wear = ({ questions, unasked, quote }) =>
  (questions.length - unasked.length) * (quote ? 2 : 1);

function bestSubjects(subjects, { place, card }) {
  const hasQuote = card.some(({ subject }) => subject.quote);
  const hasFood = card.some(({ subject }) => FOOD_TOPICS.includes(subject.topic));
  const suitable = prefer(
    subjects,
    (subject) => subject.fact,
    (subject) => subject.place === place,
    // If the place has nothing left of its own, hobbies have the most to spare.
    (subject) => subject.place === 'opener',
    // Hobbies in common open the cards, until each has had a good run and the others get a turn.
    (subject) => place === 'opener' && subject.isShared && wear(subject) < OPENING_DRAWS,
    (subject) => !(hasQuote && subject.quote),
    (subject) => subject.unasked.some((question) => keepsVariety(card, question)),
    (subject) => !(hasFood && FOOD_TOPICS.includes(subject.topic)),
  );
  return prefer(
    lowest(suitable, wear),
    (subject) => place === 'opener' && subject.isShared,
    (subject) => place === 'table' && subject.quote,
  );
}

function bestQuestions(subject, { place, card, isOpening }) {
  // A hobby in common is news when it first comes up, and tiresome if announced on every card.
  const isNews = isOpening || wear(subject) === 0;
  return prefer(
    subject.unasked,
    (question) => keepsVariety(card, question),
    (question) => place === 'opener' && (question.kind === 'shared') === isNews,
    (question) => countAlike(card, question, 'firstWord') === 0,
    (question) => question.kind === 'shared' || countAlike(card, question, 'kind') === 0,
  );
}

function askedLongestAgo(subjects, place, lastAsked) {
  const options = subjects
    .filter((subject) => subject.place === place)
    .flatMap((subject) => subject.questions.map((question) => ({ subject, question })));
  return lowest(options, ({ question }) => lastAsked.get(question.id))[0];
}

function tagOf({ label, isShared }, { kind }) {
  if (isShared) return `In common · ${label}`;
  return kind === 'contrast' ? `Different picks · ${label}` : label;
}

const present = ({ subject, question }) => ({
  id: question.id,
  // A function, because "$&" in a replacement string would be read as a pattern.
  text: question.template.replace('{answer}', () => subject.quote),
  tag: tagOf(subject, question),
  fact: subject.fact,
  topic: subject.topic,
  ...(subject.quote && { quotes: subject.fact }),
});

/**
 * Three questions from `sender` to `recipient` (both sign-up answers), as
 * `{ id, text, tag, fact, topic, quotes? }`. `fact` is the key of the recipient's answer behind the
 * question, or null for a general one; `quotes` names the typed answer that the text contains.
 *
 * `usedIds` lists the questions drawn in the match so far, oldest first. None comes back until
 * nothing else fits, and then the one listed longest ago does. So to replace a draft, end the list
 * with the draft's ids, even if they are in it already.
 */
export function writeCard({ seed, sender, recipient, usedIds }) {
  const random = seedrandom.alea(`${seed} ${usedIds.length}`);
  const oneOf = (options) => options[Math.floor(random() * options.length)];
  const lastAsked = new Map(usedIds.map((id, index) => [id, index]));
  const isOpening = lastAsked.size < OPENING_DRAWS * PLACES.length;
  const subjects = subjectsFor(sender, recipient).map((subject) => ({
    unasked: subject.questions.filter(({ id }) => !lastAsked.has(id)),
    ...subject,
  }));

  function draw(place, card) {
    const open = subjects.filter(({ topic }) =>
      card.every(({ subject }) => subject.topic !== topic),
    );
    const fresh = open.filter(({ unasked }) => unasked.length > 0);
    if (fresh.length === 0) return askedLongestAgo(open, place, lastAsked);
    const turn = { place, card, isOpening };
    const subject = oneOf(bestSubjects(fresh, turn));
    return { subject, question: oneOf(bestQuestions(subject, turn)) };
  }

  function drawCard(restartsLeft) {
    const card = PLACES.reduce((drawn, place) => [...drawn, draw(place, drawn)], []);
    return isVaried(card) || restartsLeft === 0 ? card : drawCard(restartsLeft - 1);
  }

  // A place whose own questions have run out borrows another's, so the arc is restored at the end.
  return drawCard(MAX_RESTARTS)
    .sort((a, b) => PLACES.indexOf(a.subject.place) - PLACES.indexOf(b.subject.place))
    .map(present);
}
