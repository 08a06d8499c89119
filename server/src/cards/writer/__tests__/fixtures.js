import { BANK } from '../bank.js';
import { writeCard } from '../writeCard.js';

export const HIKER = {
  dayOut: 'hiking',
  move: 'running',
  evening: 'novels',
  ticket: 'live_music',
  make: 'photography',
  favouriteOf: 'novels',
  favourite: 'Piranesi',
  workAttitude: 'craft',
  workHighlight: 'The first coffee',
  area: 'ebisu',
  cuisineFirst: 'italian',
  cuisineSecond: 'sushi',
  wish: 'Sea kayaking',
};

/** Has no answer in common with the hiker. */
export const BAKER = {
  dayOut: 'cafes',
  move: 'walking',
  evening: 'cooking',
  ticket: 'cinema',
  make: 'baking',
  favouriteOf: 'baking',
  favourite: 'Cinnamon buns',
  workAttitude: 'balance',
  workHighlight: 'An empty inbox',
  area: 'ueno',
  cuisineFirst: 'thai',
  cuisineSecond: 'spanish',
  wish: 'Keeping bees',
};

export const typing = (answers, text) => ({
  ...answers,
  favourite: text,
  workHighlight: text,
  wish: text,
});

const flatten = (bank) => (Array.isArray(bank) ? bank : Object.values(bank).flatMap(flatten));

export const ALL_QUESTIONS = flatten(BANK);
export const QUESTIONS_BY_ID = new Map(ALL_QUESTIONS.map((question) => [question.id, question]));

export const idsOf = (questions) => questions.map(({ id }) => id);

/** Gives a function that draws the next card of one match, in either direction. */
export function startMatch(seed) {
  const usedIds = [];
  return (sender, recipient, replacing = []) => {
    const card = writeCard({ seed, sender, recipient, usedIds: [...usedIds, ...idsOf(replacing)] });
    usedIds.push(...idsOf(card));
    return card;
  };
}

export function drawCards(count, sender, recipient, seed = 'match') {
  const draw = startMatch(seed);
  return Array.from({ length: count }, () => draw(sender, recipient));
}
