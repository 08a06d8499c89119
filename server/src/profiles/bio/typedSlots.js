import { quoteTypedAnswer, tidyTypedAnswer } from '../typedAnswer.js';
import { DETERMINERS, EVERYDAY_WORDS, NOT_GERUNDS, NOUN_OR_VERB, OPENERS, VERBS } from './words.js';

const FIRST_PERSON = /^i(?:’[a-z]+)?$/;
const RESOLVE =
  /^I(?:’d| would|’ve| have)? (?:really |always )*(?:love|like|want|wanted|hope) to [^,]+$/i;
const VERB_OBJECT = /^\S+ (?:a|an|the|my|in|on|to|with|under|across|around|up)\b/i;
/** Signs of a clause, a hedge or an aside, none of which can stand in for a noun. */
const NOT_A_NOUN =
  /[,(…–—]| - |\b(?:i|we|it’?s|im|is|are|was|were|would|has|but|because|too|not|don’?t|can’?t|maybe|probably|definitely|obviously|please|lol|haha|someday|one day|of course)\b/i;
const TITLE_CASE =
  /^[\p{Lu}\d]\S*(?: (?:[\p{Lu}\d&]\S*|of|the|an?|and|in|on|to|for|at|by|with))*$/u;
const NEEDS_QUOTES = /[.!?;:](?: |$)|[<>=_`*\\|]|(?!\p{sc=Latin})\p{L}/u;

export const capitalise = (text) => text.replace(/^\p{Ll}(?!\p{Lu})/u, (c) => c.toUpperCase());

const isGerund = (word) => /^[a-z-]*[aeiouy][a-z-]*ing$/.test(word) && !NOT_GERUNDS.has(word);

/** Undoes the capital that a phone keyboard adds, where the word cannot be part of a name. */
function midSentence(text, first, kind) {
  if (FIRST_PERSON.test(first)) return capitalise(text);
  if (kind === 'title' || /^.\p{Lu}/u.test(text)) return text;
  const startsName = kind === 'name' || /^\S+ \p{Lu}/u.test(text);
  const isOrdinary = startsName
    ? DETERMINERS.has(first) || (kind !== 'name' && (isGerund(first) || VERBS.has(first)))
    : [DETERMINERS, VERBS, NOUN_OR_VERB].some((words) => words.has(first)) || isNoun(first);
  return isOrdinary || OPENERS.has(first) ? text[0].toLowerCase() + text.slice(1) : text;
}

const isNoun = (word) =>
  isGerund(word) ||
  EVERYDAY_WORDS.has(word) ||
  EVERYDAY_WORDS.has(word.replace(/e?s$/, '')) ||
  EVERYDAY_WORDS.has(word.replace(/s$/, ''));

function isThing(text, first, kind) {
  if (kind !== 'thing' && TITLE_CASE.test(text) && !OPENERS.has(first)) return true;
  if (kind === 'title' || NOT_A_NOUN.test(text)) return false;
  return DETERMINERS.has(first) || (kind === 'thing' && isNoun(first));
}

function asAction(text, first) {
  if (NOT_A_NOUN.test(text)) return undefined;
  if (first === 'to') return text.match(/^to (.+)/)?.[1];
  const isVerb = VERBS.has(first) || (NOUN_OR_VERB.has(first) && VERB_OBJECT.test(text));
  return isVerb ? text : undefined;
}

/**
 * The slots that a typed answer can fill, or null for a non-answer. `any` and `quote` take any
 * grammar. The others run on inside a sentence, so they are set only when the grammar is plain.
 * `kind` is what the question asked for: a 'title', a 'name' or an everyday 'thing'.
 */
export function typedSlots(typed, kind = 'thing') {
  const tidy = tidyTypedAnswer(typed);
  if (!tidy) return null;
  const quote = quoteTypedAnswer(typed);
  if (NEEDS_QUOTES.test(tidy)) return { any: quote, quote };

  const first = tidy.split(/[ ,]/)[0].toLowerCase();
  const any = midSentence(tidy, first, kind);
  const action = kind === 'thing' ? asAction(any, first) : undefined;
  return {
    any,
    quote,
    action,
    thing: !action && isThing(tidy, first, kind) ? any : undefined,
    moment: /^when(?:ever)? [^,]+$/.test(any) ? any : undefined,
    resolve: RESOLVE.test(any) ? any : undefined,
  };
}
