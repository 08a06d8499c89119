import seedrandom from 'seedrandom';
import { findContactDetails } from '../../platform/contactDetails.js';
import { AREAS } from '../choices.js';
import { echoes, listen } from './echoes.js';
import { HOBBY_PHRASES } from './phrases/hobbies/index.js';
import { FOODS } from './phrases/invitations.js';
import { phrasesFor } from './phrasesFor.js';
import { findAngles, planBio } from './planBio.js';
import { shuffled } from './shuffled.js';
import { capitalise, typedSlots } from './typedSlots.js';

const MIN_LENGTH = 140;
const MAX_LENGTH = 500;
/** The least gap, in characters, between a bio's shortest line and its longest. */
const MIN_RHYTHM = 20;
const DRAFTS_PER_ANGLE = 20;
/** How often a typed answer runs on inside a sentence, when its grammar allows. */
const RUN_ON_SHARE = 0.75;

const SLOT = /\{(\w+)\}/g;
const TAKES_ANY_GRAMMAR = /\{(?:any|quote)\}/i;

/** A phrase with its slots filled, or null if one cannot be. `{Slot}` starts with a capital. */
function fill(phrase, slots) {
  let isComplete = true;
  const text = phrase.replace(SLOT, (_, name) => {
    const key = name[0].toLowerCase() + name.slice(1);
    isComplete &&= Boolean(slots[key]);
    return key === name ? slots[key] : capitalise(slots[key] ?? '');
  });
  return isComplete ? text : null;
}

/** Words a plan, a line for each beat, or gives null if some beat could only echo another. */
function draft(plan, { answers, typed, half, random }) {
  const table = {
    area: AREAS[answers.area],
    food: FOODS[answers.cuisineFirst],
    otherFood: FOODS[answers.cuisineSecond],
  };
  const lines = [];
  for (const [index, beat] of plan.entries()) {
    const phrases = shuffled(half(phrasesFor(beat, plan[index - 1], answers)), random);
    if (random() < RUN_ON_SHARE) {
      phrases.sort((a, b) => TAKES_ANY_GRAMMAR.test(a) - TAKES_ANY_GRAMMAR.test(b));
    }
    const slots = typed[beat.facts[0]] ?? table;
    const line = phrases
      .map((phrase) => fill(phrase, slots))
      .find((text) => text && !echoes(listen(text), lines));
    if (!line) return null;
    lines.push(listen(line));
  }
  return lines.map(({ text }) => text);
}

function isFitToPost(lines) {
  const bio = lines.join(' ');
  const { length } = [...bio];
  const lengths = lines.map((line) => line.length);
  return (
    length >= MIN_LENGTH &&
    length <= MAX_LENGTH &&
    Math.max(...lengths) - Math.min(...lengths) >= MIN_RHYTHM &&
    !findContactDetails(bio)
  );
}

/**
 * A member's bio. The same member, answers and variant always give the same one. The next variant
 * draws on the other half of the angles and of every list of phrases, so it repeats none.
 */
export function writeBio({ memberId, answers, variant }) {
  const typedAnswers = {
    favourite: typedSlots(answers.favourite, HOBBY_PHRASES[answers.favouriteOf]?.favouriteIs),
    workHighlight: typedSlots(answers.workHighlight),
    wish: typedSlots(answers.wish),
  };
  const ownRandom = seedrandom.alea(`bio ${memberId}`);
  const side = (variant + Math.round(ownRandom())) % 2;
  const half = (list) => list.filter((_, at) => list.length === 1 || at % 2 === side);
  const angles = half(findAngles(answers, typedAnswers, ownRandom));
  const random = seedrandom.alea(`bio ${memberId} ${variant}`);

  // Typed answers are given up only if no bio can hold them.
  for (const typed of [typedAnswers, {}]) {
    for (let detour = 0; detour < angles.length; detour += 1) {
      const hook = angles[(Math.floor(variant / 2) + detour) % angles.length];
      for (let attempt = 0; attempt < DRAFTS_PER_ANGLE; attempt += 1) {
        const lines = draft(planBio(hook, answers, typed, random), {
          answers,
          typed,
          half,
          random,
        });
        if (lines && isFitToPost(lines)) return lines.join(' ');
      }
    }
  }
  throw new Error('No bio can be written from these answers.');
}
