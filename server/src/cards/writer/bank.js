import { createHash } from 'node:crypto';
import { AREA_QUESTIONS } from './banks/areas.js';
import { CUISINE_QUESTIONS } from './banks/cuisines.js';
import { FAVOURITE_QUESTIONS } from './banks/favourites.js';
import { GENERAL_QUESTIONS } from './banks/general.js';
import { DAY_OUT_QUESTIONS } from './banks/hobbies/dayOut.js';
import { EVENING_QUESTIONS } from './banks/hobbies/evening.js';
import { MAKE_QUESTIONS } from './banks/hobbies/make.js';
import { MOVE_QUESTIONS } from './banks/hobbies/move.js';
import { TICKET_QUESTIONS } from './banks/hobbies/ticket.js';
import { WISH_QUESTIONS, WORK_HIGHLIGHT_QUESTIONS } from './banks/typedAnswers.js';
import { WORK_QUESTIONS } from './banks/workAttitudes.js';
import { WORK_CONTRASTS } from './banks/workContrasts.js';

const QUESTION_WORD = /\b(what|which|who|where|when|how|why)(?=[^.!]*$)/i;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function toQuestion(kind, entry) {
  const { template = entry, asksFavourite = false } = entry;
  return {
    // Ids are stored with cards. They come from the wording, so a bank can be reordered or grow.
    id: createHash('sha256').update(template).digest('hex').slice(0, 12),
    template,
    kind,
    asksFavourite,
    firstWord: template.match(/\p{L}+/u)[0],
    questionWord: template.match(QUESTION_WORD)?.[0].toLowerCase(),
  };
}

/**
 * Banks group their questions by kind. `shared` ones need both members to have picked the option,
 * and `contrast` ones only the recipient. The other kinds say what is asked for: a
 * `recommendation`, a `memory`, a `choice`, a `daydream` or an `opinion`.
 */
const toQuestions = (byKind) =>
  Object.entries(byKind).flatMap(([kind, entries]) =>
    entries.map((entry) => toQuestion(kind, entry)),
  );

const toFollowUps = ({ lead, ...byKind }) =>
  Object.entries(byKind).map(([kind, text]) => toQuestion(kind, `${lead}: {answer}. ${text}`));

/** Every question, in lists by what it is about. */
export const BANK = {
  hobbies: mapValues(
    {
      ...DAY_OUT_QUESTIONS,
      ...MOVE_QUESTIONS,
      ...EVENING_QUESTIONS,
      ...TICKET_QUESTIONS,
      ...MAKE_QUESTIONS,
    },
    toQuestions,
  ),
  favourites: mapValues(FAVOURITE_QUESTIONS, toFollowUps),
  workAttitudes: mapValues(WORK_QUESTIONS, toQuestions),
  workContrasts: mapValues(WORK_CONTRASTS, (bySender) =>
    mapValues(bySender, (text) => [toQuestion('contrast', text)]),
  ),
  workHighlight: toQuestions(WORK_HIGHLIGHT_QUESTIONS),
  cuisines: mapValues(CUISINE_QUESTIONS, toQuestions),
  areas: mapValues(AREA_QUESTIONS, toQuestions),
  wish: toQuestions(WISH_QUESTIONS),
  general: mapValues(GENERAL_QUESTIONS, toQuestions),
};
