import { invalid } from '../platform/errors.js';
import { writeBio } from './bio/writeBio.js';
import { HOBBY_GROUPS } from './choices.js';

const hobbiesOf = (answers) => Object.keys(HOBBY_GROUPS).map((key) => answers[key]);

/** Each member's sign-up answers as one object, in the order of `userIds`. */
export async function loadAnswers({ db }, userIds) {
  const rows = await db.SignupAnswer.findAll({ where: { userId: userIds }, raw: true });
  return userIds.map((userId) =>
    Object.fromEntries(
      rows.filter((row) => row.userId === userId).map((row) => [row.questionKey, row.value]),
    ),
  );
}

function requireAgreement(answers) {
  if (answers.cuisineFirst === answers.cuisineSecond) {
    throw invalid('same_cuisine', 'Choose two different cuisines.', 'answers.cuisineSecond');
  }
  if (answers.favourite && !hobbiesOf(answers).includes(answers.favouriteOf)) {
    const message = 'Your favourite is about a hobby you no longer list. Please give a new one.';
    throw invalid('favourite_outdated', message, 'answers.favourite');
  }
}

export function generateBio(profile, answers) {
  const bio = writeBio({ memberId: profile.userId, answers, variant: profile.bioVariant });
  return profile.set({ bio, bioEdited: false });
}

/** Stores a full set of answers and all that follows from them. An edited bio is left alone. */
export async function applyAnswers({ db }, profile, answers) {
  requireAgreement(answers);
  const { userId } = profile;
  await db.SignupAnswer.destroy({ where: { userId } });
  await db.SignupAnswer.bulkCreate(
    Object.entries(answers).map(([questionKey, value]) => ({ userId, questionKey, value })),
    { returning: false },
  );

  profile.set({
    hobbies: hobbiesOf(answers),
    workAttitude: answers.workAttitude,
    area: answers.area,
    cuisine: [answers.cuisineFirst, answers.cuisineSecond],
  });
  if (!profile.bioEdited) generateBio(profile, answers);
  return profile.save();
}
