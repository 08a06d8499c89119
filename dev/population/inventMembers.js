import seedrandom from 'seedrandom';
import { Pool } from '../../server/src/picks/ranking/Pool.js';
import {
  AREAS,
  CUISINES,
  HOBBY_GROUPS,
  WORK_ATTITUDES,
} from '../../server/src/profiles/choices.js';

// Published figures rest on this model. Changing it makes them incomparable.
const SHARE_OF_MEN = 0.6;
const CHOICE_SKEW = 1.8;
const AGE = { mean: 32, deviation: 7, least: 18 };
export const SHARE_OPENING_DAILY = 0.7;

/** The chance that a member presses Want on a candidate of this appeal and score. */
export const chanceOfWant = (appeal, score) => 1 / (1 + Math.exp(-(-1.6 + 0.8 * appeal + score)));

const standardNormal = (random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

function inventUuid(random) {
  const hex = (digits) =>
    Math.floor(random.double() * 16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return [hex(8), hex(4), `4${hex(3)}`, `8${hex(3)}`, hex(12)].join('-');
}

function inventAnswers(random) {
  const choose = (options, taken) => {
    const keys = Object.keys(options).filter((key) => key !== taken);
    return keys[Math.floor(keys.length * random() ** CHOICE_SKEW)];
  };
  const hobbies = Object.entries(HOBBY_GROUPS).map(([key, options]) => [key, choose(options)]);
  const cuisineFirst = choose(CUISINES);
  return {
    ...Object.fromEntries(hobbies),
    workAttitude: choose(WORK_ATTITUDES),
    area: choose(AREAS),
    cuisineFirst,
    cuisineSecond: choose(CUISINES, cuisineFirst),
  };
}

/** The same seed always gives the same members, and a larger count only adds to them. */
export function inventMembers(count, seed) {
  const random = seedrandom.alea(`members ${seed}`);
  return Array.from({ length: count }, () => {
    const isMan = random() < SHARE_OF_MEN;
    return {
      id: inventUuid(random),
      gender: isMan ? 'man' : 'woman',
      seekingGender: isMan ? 'woman' : 'man',
      age: Math.max(AGE.least, Math.round(AGE.mean + AGE.deviation * standardNormal(random))),
      appeal: standardNormal(random),
      answers: inventAnswers(random),
    };
  });
}

/** An invented member as the ranking and the database describe one, aged as in `year`. */
export function describeMember({ id, gender, seekingGender, age, answers }, year) {
  return {
    id,
    gender,
    seekingGender,
    birthDate: `${year - age}-01-01`,
    area: answers.area,
    hobbies: Object.keys(HOBBY_GROUPS).map((key) => answers[key]),
    workAttitude: answers.workAttitude,
  };
}

/** Invented members, ready to be ranked. Only gaps in age count there, so any year will do. */
export const poolOf = (members) => new Pool(members.map((member) => describeMember(member, 2000)));
