// Judges a bio from its text alone, as a reader would, without asking the writer what it meant.
import assert from 'node:assert/strict';
import { findContactDetails } from '../../../platform/contactDetails.js';
import { AREAS, HOBBY_GROUPS } from '../../choices.js';
import { tidyTypedAnswer } from '../../typedAnswer.js';

export const ANSWERS = {
  dayOut: 'hiking',
  move: 'running',
  evening: 'novels',
  ticket: 'cinema',
  make: 'baking',
  favouriteOf: 'novels',
  favourite: 'Piranesi',
  workAttitude: 'craft',
  workHighlight: 'The first coffee',
  area: 'ebisu',
  cuisineFirst: 'italian',
  cuisineSecond: 'thai',
  wish: 'Sea kayaking',
};

/** The words by which a reader can tell that an option was chosen. */
export const SIGNS = {
  hiking: /\bhik|trail\b/i,
  museums: /museum/i,
  markets: /flea market/i,
  hot_springs: /hot spring/i,
  seaside: /\bsea(side)?\b|beach/i,
  cafes: /café/i,
  running: /\brun/i,
  yoga: /yoga/i,
  cycling: /cycl|bike/i,
  swimming: /swim|pool/i,
  dancing: /danc/i,
  walking: /walk/i,
  novels: /novel/i,
  cooking: /cook|kitchen/i,
  board_games: /board game/i,
  video_games: /video game|controller/i,
  albums: /album/i,
  series: /series|episode|seasons/i,
  live_music: /\bgig|music|live band|hear (it )?live/i,
  theatre: /theatre|a play/i,
  live_sport: /live sport|stadium/i,
  comedy: /comed/i,
  train_trips: /\btrains?\b/i,
  cinema: /cinema|film/i,
  photography: /photo|camera/i,
  pottery: /pottery|clay/i,
  baking: /\bbak/i,
  languages: /language|grammar/i,
  plants: /plant/i,
  trivia: /\bfacts?\b/i,
  craft: /good|better|right|craft|master|properly/i,
  purpose: /use|help|easier|better off|other end/i,
  team: /people|colleagues|team|company|do it with/i,
  challenge: /new|challenge|haven’t|nobody’s|how|puzzled|learning|instructions|changing/i,
  balance: /life|home|evening|dinner|apart|switch off|stopping|everything else|the lot|its place/i,
  italian: /italian|pasta|pizza|spaghetti/i,
  sushi: /sushi/i,
  izakaya: /izakaya/i,
  french: /french/i,
  yakiniku: /yakiniku/i,
  chinese: /chinese|dumpling/i,
  korean: /korean|kimchi/i,
  thai: /thai/i,
  indian: /indian|naan/i,
  spanish: /spanish|tapas|paella/i,
};

const CHOICES = [...Object.keys(HOBBY_GROUPS), 'workAttitude', 'cuisineFirst', 'cuisineSecond'];

export const sentencesOf = (bio) => bio.split(/(?<=[.?!]) /);

export function typedAnswersIn(bio, { favourite, workHighlight, wish }) {
  const texts = [favourite, workHighlight, wish].map((text) =>
    tidyTypedAnswer(text)?.toLowerCase(),
  );
  return [...new Set(texts)].filter((text) => text && bio.toLowerCase().includes(text));
}

const countFacts = (bio, answers) =>
  CHOICES.filter((key) => SIGNS[answers[key]].test(bio)).length +
  Number(bio.includes(AREAS[answers.area])) +
  typedAnswersIn(bio, answers).length;

export function assertFitToPost(bio, answers) {
  const { length } = [...bio];
  assert.ok(length >= 140 && length <= 500, `${length} characters: ${bio}`);
  assert.ok(countFacts(bio, answers) >= 5, `too few facts: ${bio}`);
  assert.doesNotMatch(bio, /[{}]|undefined|null|“”/);
  assert.doesNotMatch(bio, /[.,:;!?…。、]”?[.,:;!?…。、]| {2}| [.,:;!?](?: |$)/);
  assert.match(bio, /^\p{Lu}.*[.?]$/u);
  assert.ok(bio.isWellFormed(), bio);
  assert.equal(findContactDetails(bio), null, bio);
}
