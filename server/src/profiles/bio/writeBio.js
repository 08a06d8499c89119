import seedrandom from 'seedrandom';
import { findContactDetails } from '../../platform/contactDetails.js';
import { draftBio } from './draftBio.js';
import { HOBBY_PHRASES } from './phrases/hobbies/index.js';
import { findAngles, planBio } from './planBio.js';
import { shuffled } from './shuffled.js';
import { typedSlots } from './typedSlots.js';

const MIN_LENGTH = 140;
const MAX_LENGTH = 500;
/** The least gap, in characters, between a bio's shortest line and its longest. */
const MIN_RHYTHM = 18;
const DRAFTS_PER_ANGLE = 20;

/** The slots of each real typed answer, by its key. The same words typed twice count once. */
function readTypedAnswers(answers, random) {
  const kinds = {
    favourite: HOBBY_PHRASES[answers.favouriteOf]?.favouriteIs,
    workHighlight: 'thing',
    wish: 'thing',
  };
  const byText = new Map();
  for (const [key, kind] of shuffled(Object.entries(kinds), random)) {
    const slots = typedSlots(answers[key], kind);
    // Tidying can close up punctuation that hid a number from the scan at sign-up.
    if (!slots || findContactDetails(slots.any)) continue;
    byText.set(slots.quote.toLowerCase(), [key, slots]);
  }
  return Object.fromEntries(byText.values());
}

const quotesTheMember = (plan, typed) =>
  Object.keys(typed).length === 0 || plan.some(({ facts }) => facts[0] in typed);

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
  const ownRandom = seedrandom.alea(`bio ${memberId}`);
  const typedAnswers = readTypedAnswers(answers, ownRandom);
  const side = (variant + Math.round(ownRandom())) % 2;
  const half = (list) => list.filter((_, at) => list.length === 1 || at % 2 === side);
  const angles = half(findAngles(answers, typedAnswers, ownRandom));
  const random = seedrandom.alea(`bio ${memberId} ${variant}`);

  // Typed answers are given up only if no bio can hold them.
  for (const typed of [typedAnswers, {}]) {
    for (let detour = 0; detour < angles.length; detour += 1) {
      const hook = angles[(Math.floor(variant / 2) + detour) % angles.length];
      for (let attempt = 0; attempt < DRAFTS_PER_ANGLE; attempt += 1) {
        const plan = planBio(hook, answers, typed, random);
        if (!quotesTheMember(plan, typed)) continue;
        const lines = draftBio(plan, { answers, typed, narrow: half, random });
        if (lines && isFitToPost(lines)) return lines.join(' ');
      }
    }
  }
  throw new Error('No bio can be written from these answers.');
}
