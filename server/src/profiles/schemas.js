import { z } from 'zod';
import { sharedText } from '../platform/text.js';
import { id } from '../platform/validation.js';
import { HOBBIES } from './choices.js';
import { QUESTIONS } from './questions.js';

export const LIMITS = { nickname: 20, bio: 500, photos: 4 };
export const GENDERS = { woman: 'Woman', man: 'Man' };

const answerTo = ({ kind, options, maxLength }) =>
  kind === 'choice' ? z.enum(options.map(({ key }) => key)) : sharedText('Your answer', maxLength);

export const answerFields = {
  ...Object.fromEntries(QUESTIONS.map((question) => [question.key, answerTo(question)])),
  favouriteOf: z.enum(Object.keys(HOBBIES)),
  gender: z.enum(Object.keys(GENDERS)),
  seekingGender: z.enum(Object.keys(GENDERS)),
  nickname: sharedText('Your nickname', LIMITS.nickname),
};

const replaceEditedBio = z.boolean().default(false);

export const answersBody = z.object({
  answers: z.strictObject(answerFields).partial(),
  replaceEditedBio,
});
export const rewriteBody = z.object({ replaceEditedBio });
export const bioBody = z.object({ bio: sharedText('Your bio', LIMITS.bio, { multiline: true }) });
export const photoOrderBody = z.object({ ids: z.array(id).max(LIMITS.photos) });
export const photoParams = z.object({ userId: id, photoId: id });
