import { randomUUID } from 'node:crypto';
import { addMember } from '../../dev/population/addMember.js';
import { drawPortrait } from '../../dev/population/portraits.js';
import { makeReviewer } from '../../server/src/accounts/reviewers.js';
import { issueTicket, startSession } from '../../server/src/accounts/sessions.js';
import { createUser } from '../../server/src/accounts/users.js';
import { createMatch } from '../../server/src/matches/createMatch.js';
import { grantPaidPeriod } from '../../server/src/membership/membership.js';
import { createClient, upload } from './client.js';

export const ANSWERS = {
  dayOut: 'hiking',
  move: 'cycling',
  evening: 'novels',
  ticket: 'cinema',
  make: 'pottery',
  favouriteOf: 'novels',
  favourite: 'Piranesi',
  workAttitude: 'craft',
  workHighlight: 'The first coffee',
  area: 'ebisu',
  cuisineFirst: 'italian',
  cuisineSecond: 'sushi',
  wish: 'Sea kayaking',
};

export const BIRTH_DATE = '1996-04-12';
const NICKNAMES = { woman: 'Aoi', man: 'Ren' };
const OTHER_GENDER = { woman: 'man', man: 'woman' };

const portraits = new Map();
export function portrait(gender = 'woman', seed = gender, shot = 0) {
  const key = `${gender} ${seed} ${shot}`;
  if (!portraits.has(key)) portraits.set(key, drawPortrait(seed, gender, shot));
  return portraits.get(key);
}

export const newEmail = () => `${randomUUID()}@members.example`;

/** Each person comes back as a signed-in client with an `id` and an `email`. */
export function createFactories(currentCtx, url) {
  const signedIn = async (user) => ({
    id: user.id,
    email: user.email,
    ...createClient(url, await startSession(currentCtx(), user)),
  });

  /** An approved member. Other options are fields of the user, such as `timeZone` or `status`. */
  async function member({
    gender = 'woman',
    seekingGender = OTHER_GENDER[gender],
    nickname = NICKNAMES[gender],
    answers,
    photoCount = 1,
    paid = false,
    ...account
  } = {}) {
    const shots = Array.from({ length: photoCount }, (_, n) => portrait(gender, nickname, n));
    const user = await addMember(currentCtx(), {
      email: newEmail(),
      birthDate: BIRTH_DATE,
      answers: { ...ANSWERS, gender, seekingGender, nickname, ...answers },
      photos: await Promise.all(shots),
      ...account,
    });
    if (paid) await grantPaidPeriod(currentCtx(), user.id, 30);
    return signedIn(user);
  }

  /** Sends in the two checks for someone whose profile is ready. Returns the application's id. */
  async function apply(person) {
    await person.post('/verification/social', { url: 'https://social.example/aoi' });
    await person.post('/verification/id', upload({ front: await portrait() }));
    return (await person.post('/verification/submit')).id;
  }

  async function applicant(options) {
    const person = await member({ ...options, status: 'pending' });
    return { ...person, applicationId: await apply(person) };
  }

  const match = async (one, other) => (await createMatch(currentCtx(), one.id, other.id)).id;

  /** Two matched members, with `path` as the match's address. */
  async function couple({ her: hers, him: his } = {}) {
    const her = await member({ gender: 'woman', ...hers });
    const him = await member({ gender: 'man', ...his });
    const matchId = await match(her, him);
    return { her, him, matchId, path: `/matches/${matchId}` };
  }

  return {
    member,
    apply,
    applicant,
    match,
    couple,
    /** Someone who has passed Eligibility and answered nothing yet. */
    starter: async () =>
      signedIn(
        await createUser(currentCtx(), {
          email: newEmail(),
          birthDate: BIRTH_DATE,
          relationshipStatus: 'single',
          timeZone: 'Asia/Tokyo',
        }),
      ),
    reviewer: async () => signedIn(await makeReviewer(currentCtx(), newEmail())),
    newcomer: async (email = newEmail()) => ({
      email,
      ...createClient(url, await issueTicket(currentCtx(), email)),
    }),
  };
}
