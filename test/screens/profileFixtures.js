import { QUESTIONS } from '@/server/src/profiles/questions';

import { buildProfile } from './fixtures';

/** Every answer, in the order the wizard asks for them. */
export const ANSWERS = {
  gender: 'woman',
  seekingGender: 'man',
  nickname: 'Aoi',
  dayOut: 'hiking',
  move: 'cycling',
  evening: 'novels',
  ticket: 'cinema',
  make: 'pottery',
  favourite: 'Piranesi',
  favouriteOf: 'novels',
  workAttitude: 'craft',
  workHighlight: 'The first coffee',
  area: 'ebisu',
  cuisineFirst: 'italian',
  cuisineSecond: 'sushi',
  wish: 'Sea kayaking',
};

export const answersBefore = (key) =>
  Object.fromEntries(Object.entries(ANSWERS).slice(0, Object.keys(ANSWERS).indexOf(key)));

/** The reply of `GET /profile`. */
export const buildOwn = (overrides) => ({
  answers: ANSWERS,
  photos: [{ id: 'first', url: '/photos/me/first' }],
  bioEdited: false,
  profile: buildProfile('Aoi'),
  ...overrides,
});

/** Routes that serve the real questions and one's `own` profile, and remember saved answers. */
export const profileRoutes = (own) => ({
  'GET /profile/questions': {
    questions: QUESTIONS,
    genders: [
      { key: 'woman', label: 'Woman' },
      { key: 'man', label: 'Man' },
    ],
    limits: { nickname: 20, bio: 500, photos: 4 },
  },
  'GET /profile': own,
  'PATCH /profile/answers': ({ body }) =>
    Object.assign(own, { answers: { ...own.answers, ...body.answers } }),
});
