import { CONTRASTS } from './phrases/contrasts.js';
import { HOBBY_PHRASES } from './phrases/hobbies/index.js';
import { AFTER_WISH, BY_AREA, BY_CUISINE, EITHER_CUISINE } from './phrases/invitations.js';
import { THEMES } from './phrases/themes.js';
import { WISHES, WISH_HOOKS } from './phrases/wishes.js';
import { ATTITUDES, HIGHLIGHTS, HIGHLIGHTS_AFTER_ATTITUDE, WORKING_DAYS } from './phrases/work.js';

const BY_ROLE = {
  contrast: ({ told: [first, second] }) => [CONTRASTS[first][second]],
  theme: ({ told: [first, second] }) => [THEMES[first][second]],
  portrait: ({ told: [hobby] }) => HOBBY_PHRASES[hobby].hooks,
  wishHook: () => WISH_HOOKS,
  meanwhile: ({ told: [hobby] }) => HOBBY_PHRASES[hobby].meanwhile,
  favourite: ({ answers }) => HOBBY_PHRASES[answers.favouriteOf].favourites,
  aside: ({ told: [hobby] }) => HOBBY_PHRASES[hobby].asides,
  attitude: ({ told: [attitude] }) => ATTITUDES[attitude],
  highlight: ({ after }) => (after === 'attitude' ? HIGHLIGHTS_AFTER_ATTITUDE : HIGHLIGHTS),
  workingDay: ({ answers }) => WORKING_DAYS[answers.workAttitude],
  wish: () => WISHES,
  invitation: ({ told: [area, cuisine], after }) => [
    ...BY_CUISINE[cuisine],
    ...BY_AREA[area],
    ...(after === 'wish' ? AFTER_WISH : []),
  ],
  choiceOfTables: () => EITHER_CUISINE,
};

/** The phrases that could say a planned beat, given the beat before it. */
export const phrasesFor = ({ role, facts }, previous, answers) =>
  BY_ROLE[role]({ told: facts.map((key) => answers[key]), after: previous?.role, answers });
