import { quoteTypedAnswer, tidyTypedAnswer } from '../typedAnswer.js';
import {
  DETERMINERS,
  EVERYDAY_WORDS,
  MINOR_WORDS,
  NOT_GERUNDS,
  NOUN_OR_VERB,
  OPENERS,
  VERBS,
} from './words.js';

const FIRST_PERSON = /^i(?:’[a-z]+)?$/;
const RESOLVE =
  /^I(?:’d| would|’ve| have)? (?:really |always )*(?:love|like|want|wanted|hope) to [^,]+$/i;
const RESOLVE_WITHOUT_I = /^(?:want|hope|would (?:love|like)) to [^,]+$/i;
const VERB_OBJECT = /^\S+ (?:a|an|the|my|in|on|to|with|under|across|around|up)\b/i;
/** Signs of a clause, a hedge or an aside, none of which can stand in for a noun. */
const NOT_A_NOUN =
  /[.,(…–—]| - |\b(?:i|we|it’?s|im|is|are|was|were|would|will|could|should|can|has|makes|feels|sounds|looks|seems|keeps|helps|beats|but|because|too|not|don’?t|can’?t|maybe|probably|definitely|obviously|please|lol|haha|someday|one day|of course)\b/i;
const NEEDS_QUOTES = /(?<!\b(?:Mt|Mrs?|St|Dr))[.!?;:] |[<>=_`*\\|]|(?!\p{sc=Latin})\p{L}/u;
/** Japanese that ends as a noun does, not in a verb or a polite ending. */
const JAPANESE_NOUN = /^[^、。!? ]*(?:[\p{sc=Han}\p{sc=Katakana}ーみり]|こと)$/u;

export const capitalise = (text) => text.replace(/^\p{Ll}(?!\S*\p{Lu})/u, (c) => c.toUpperCase());

const uncapitalise = (text) => text[0].toLowerCase() + text.slice(1);

const isGerund = (word) => /^[a-z-]*[aeiouy][a-z-]*ing$/.test(word) && !NOT_GERUNDS.has(word);

const isNoun = (word) =>
  isGerund(word) ||
  [word, word.replace(/s$/, ''), word.replace(/es$/, '')].some((form) => EVERYDAY_WORDS.has(form));

const inTitleCase = (text) =>
  text.replace(/(?<= )\S+/g, (word) => (MINOR_WORDS.has(word) ? word : capitalise(word)));

const isTitleCase = (text) => /^[\p{Lu}\d][^,]*$/u.test(text) && text === inTitleCase(text);

/** Undoes the capital that a phone keyboard adds, where the word cannot be part of a name. */
function midSentence(text, first, kind) {
  if (FIRST_PERSON.test(first)) return capitalise(text);
  if (kind === 'title') return text;
  if (EVERYDAY_WORDS.has(text.toLowerCase())) return text.toLowerCase();
  if (/^.\p{Lu}/u.test(text)) return text;

  const nextIsCapital = /^\S+ (?!I\b)\p{Lu}/u.test(text);
  const isOrdinary =
    isGerund(first) ||
    VERBS.has(first) ||
    (!nextIsCapital && (isNoun(first) || NOUN_OR_VERB.has(first)));
  const lowers =
    DETERMINERS.has(first) ||
    (OPENERS.has(first) && !nextIsCapital) ||
    (kind === 'thing' && isOrdinary);
  return lowers ? uncapitalise(text) : text;
}

function isThing(text, first, kind) {
  if (kind !== 'thing' && isTitleCase(text) && !OPENERS.has(first)) return true;
  if (kind === 'title' || NOT_A_NOUN.test(text)) return false;
  return DETERMINERS.has(first) || (kind === 'thing' && isNoun(first));
}

function asAction(text, first) {
  if (NOT_A_NOUN.test(text)) return undefined;
  if (first === 'to') return text.match(/^to (.+)/)?.[1];
  const isVerb = VERBS.has(first) || (NOUN_OR_VERB.has(first) && VERB_OBJECT.test(text));
  return isVerb ? text : undefined;
}

function asResolve(text) {
  if (RESOLVE_WITHOUT_I.test(text)) return `I ${uncapitalise(text)}`;
  return RESOLVE.test(text) ? text : undefined;
}

/**
 * The slots that a typed answer can fill, or null for a non-answer. `any` and `quote` take any
 * grammar. The others run on inside a sentence, so they are set only when the grammar is plain.
 * `kind` is what the question asked for: a 'title', a 'name' or an everyday 'thing'.
 */
export function typedSlots(typed, kind) {
  const tidy = tidyTypedAnswer(typed);
  if (!tidy) return null;
  const quote = quoteTypedAnswer(typed);
  if (JAPANESE_NOUN.test(tidy)) return { any: quote, quote, thing: quote };
  if (NEEDS_QUOTES.test(tidy)) return { any: quote, quote };

  const first = tidy.split(/[ ,]/)[0].toLowerCase();
  const wasShouted = !/\p{Ll}/u.test(typed);
  const text = wasShouted && kind !== 'thing' ? inTitleCase(tidy) : tidy;
  const any = midSentence(text, first, kind);
  const action = kind === 'thing' ? asAction(any, first) : undefined;
  return {
    any,
    quote,
    action,
    thing: !action && isThing(text, first, kind) ? any : undefined,
    moment: /^when(?:ever)? [^,]+$/.test(any) ? any : undefined,
    statement: FIRST_PERSON.test(first) ? any : undefined,
    resolve: asResolve(any),
  };
}
