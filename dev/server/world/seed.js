import fs from 'node:fs';
import seedrandom from 'seedrandom';
import sharp from 'sharp';
import { makeReviewer } from '../../../server/src/accounts/reviewers.js';
import { findUserByEmail } from '../../../server/src/accounts/users.js';
import { grantPaidPeriod } from '../../../server/src/membership/membership.js';
import { photoFile } from '../../../server/src/profiles/photos.js';
import {
  linkSocialProfile,
  storeIdImages,
  submitApplication,
} from '../../../server/src/screening/applications.js';
import { addMember } from '../../population/addMember.js';
import { inventMembers } from '../../population/inventMembers.js';
import { drawPortrait } from '../../population/portraits.js';
import { withTypedAnswers } from '../../population/typedAnswers.js';
import { LOGINS, SEEDED_DOMAIN } from './logins.js';

const SEEDED_MEMBERS = 400;
const TEN_YEARS_IN_DAYS = 3650;
const NICKNAMES = {
  woman:
    'Aoi Hana Mei Rin Yui Saki Nao Emi Mio Kaho Risa Yuna Aya Noa Chika Haruka さくら ひより'.split(
      ' ',
    ),
  man: 'Ren Sota Haru Kai Yuto Riku Ken Sho Taiga Jun Daiki Itsuki Naoki Ryo Toma Kota そら 悠真'.split(
    ' ',
  ),
};

const specimenId = (name, birthDate) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
      <rect width="860" height="540" fill="#EEF2F7"/><rect width="860" height="110" fill="#33415C"/>
      <text x="40" y="70" font-size="40" fill="#fff">SPECIMEN · not a real document</text>
      <rect x="40" y="150" width="260" height="340" rx="16" fill="#C9D3E2"/>
      <circle cx="170" cy="280" r="64" fill="#8494AD"/><path d="M60 490a110 120 0 0 1 220 0z" fill="#8494AD"/>
      <text x="340" y="260" font-size="52">${name}</text>
      <text x="340" y="340" font-size="40">Born ${birthDate}</text>
    </svg>`),
  )
    .jpeg()
    .toBuffer();

async function addInvented(ctx, { id, gender, seekingGender, age, answers }, account) {
  const random = seedrandom.alea(id);
  const below = (limit) => Math.floor(random() * limit);
  const shots = Array.from({ length: 1 + below(3) }, (_, shot) =>
    drawPortrait(account.email, gender, shot),
  );
  return addMember(ctx, {
    ...account,
    birthDate: `${ctx.clock.now().getUTCFullYear() - age - 1}-0${1 + below(9)}-${10 + below(18)}`,
    photos: await Promise.all(shots),
    answers: {
      ...withTypedAnswers(answers, random),
      gender,
      // So that every pairing has people to meet.
      seekingGender:
        account.email.endsWith(SEEDED_DOMAIN) && below(5) === 0 ? gender : seekingGender,
      nickname: NICKNAMES[gender][below(NICKNAMES[gender].length)],
    },
  });
}

async function addLogins(ctx) {
  const people = inventMembers(20, 'logins');
  const women = people.filter(({ gender }) => gender === 'woman');
  await addInvented(ctx, women[0], { email: LOGINS.free.email });
  const paid = await addInvented(
    ctx,
    people.find(({ gender }) => gender === 'man'),
    { email: LOGINS.paid.email },
  );
  await grantPaidPeriod(ctx, paid.id, TEN_YEARS_IN_DAYS);

  const { id, birthDate } = await addInvented(ctx, women[1], {
    email: LOGINS.applicant.email,
    status: 'pending',
  });
  await linkSocialProfile(ctx, id, 'https://social.example/applicant');
  await storeIdImages(ctx, id, {
    front: { buffer: await specimenId('Test Applicant', birthDate) },
  });
  await submitApplication(ctx, id);
  await makeReviewer(ctx, LOGINS.reviewer.email);
}

// The database outlives a checkout, but the storage folder does not.
async function redrawMissingPortraits({ db, files }) {
  const members = await db.query(
    "SELECT id, email, gender, photos FROM users JOIN profiles ON user_id = id WHERE email LIKE '%sumire.test'",
  );
  const missing = members
    .flatMap((member) =>
      member.photos.map((photoId, shot) => ({
        ...member,
        shot,
        name: photoFile(member.id, photoId),
      })),
    )
    .filter(({ name }) => !fs.existsSync(files.locate(name)));
  await Promise.all(
    missing.map(async ({ name, email, gender, shot }) =>
      files.write(name, await drawPortrait(email, gender, shot)),
    ),
  );
}

/** Seeds once: it is one transaction, so an interrupted seed leaves nothing half done. */
export async function seed(ctx) {
  if (await findUserByEmail(ctx, LOGINS.reviewer.email)) return redrawMissingPortraits(ctx);

  console.log(`Seeding ${SEEDED_MEMBERS} members, this once…`);
  await ctx.db.transaction(async () => {
    for (const [index, member] of inventMembers(SEEDED_MEMBERS, 'dev').entries()) {
      const { id } = await addInvented(ctx, member, { email: `member${index}@${SEEDED_DOMAIN}` });
      await grantPaidPeriod(ctx, id, TEN_YEARS_IN_DAYS);
    }
    await addLogins(ctx);
  });
}
