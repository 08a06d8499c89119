import { AREAS } from '../choices.js';
import { echoes, listen, shareAWord } from './echoes.js';
import { FOODS, inOneWord } from './phrases/invitations.js';
import { phrasesFor } from './phrasesFor.js';
import { shuffled } from './shuffled.js';
import { capitalise } from './typedSlots.js';

/** How often a typed noun runs on inside a sentence, and not after a colon or a question. */
const RUN_ON_SHARE = 0.6;

const SLOT = /\{(\w+)\}/g;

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

/** A hook picks evenly, to keep openings varied. Verbs and clauses always read better run on. */
const prefersRunOn = ({ role }, { thing }, random) =>
  role !== 'wishHook' && (!thing || random() < RUN_ON_SHARE);

function inOrderOfTrying(phrases, runOnFirst, random) {
  const goesLast = (phrase) => runOnFirst && /\{any\}/i.test(phrase);
  return shuffled(phrases, random).sort((a, b) => goesLast(a) - goesLast(b));
}

function firstFreshLine(phrases, slots, earlier) {
  for (const phrase of phrases) {
    const text = fill(phrase, slots);
    if (!text || (slots.any && shareAWord(phrase.replace(SLOT, ''), slots.any))) continue;
    const line = listen(text);
    if (!echoes(line, earlier)) return line;
  }
  return null;
}

/**
 * Words a plan, one line for each beat, or gives null if some beat could only echo another.
 * `narrow` cuts a list of phrases down to those that this bio may use.
 */
export function draftBio(plan, { answers, typed, narrow, random }) {
  const table = {
    area: AREAS[answers.area],
    food: FOODS[answers.cuisineFirst],
    first: inOneWord(answers.cuisineFirst),
    second: inOneWord(answers.cuisineSecond),
  };
  const lines = [];
  for (const [index, beat] of plan.entries()) {
    const slots = typed[beat.facts[0]] ?? table;
    const phrases = narrow(phrasesFor(beat, plan[index - 1], answers));
    const ordered = inOrderOfTrying(phrases, prefersRunOn(beat, slots, random), random);
    const line = firstFreshLine(ordered, slots, lines);
    if (!line) return null;
    lines.push(line);
  }
  return lines.map(({ text }) => text);
}
