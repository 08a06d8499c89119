import { randomUUID } from 'node:crypto';
import { authIdFor } from '../../server/src/accounts/users.js';
import { BADGES } from '../../server/src/screening/decisions.js';
import { insertRows } from './insertRows.js';

export const HOME_ZONE = 'Asia/Tokyo';

// One bio of the usual length for everyone: writing 100,000 would take a minute.
const BIO = `A trail by day and a novel by night is my idea of a weekend. One I keep recommending:
Piranesi. At work I care about getting properly good at something. Still on my list: sea kayaking.
Italian in Ebisu would be a fine place to start.`.replaceAll('\n', ' ');

/**
 * Adds users and profiles in bulk, with no sign-up answers and no files behind their photos.
 * Each is as `describeMember` gives it, and may also set `status`, `timeZone` and `cuisine`.
 */
export async function insertMembers(ctx, members, joinedAt = ctx.clock.now()) {
  const users = members.map(({ id, status = 'approved', timeZone = HOME_ZONE, ...member }) => {
    const email = `${id}@members.example`;
    return {
      id,
      auth_id: authIdFor(ctx, email),
      email,
      role: 'member',
      status,
      birth_date: member.birthDate,
      relationship_status: 'single',
      gender: member.gender,
      seeking_gender: member.seekingGender,
      time_zone: timeZone,
      created_at: joinedAt,
      last_seen_at: ctx.clock.now(),
    };
  });
  await insertRows(ctx.db, 'users', users);

  const profiles = members.map(({ cuisine = ['italian', 'sushi'], ...member }, index) => ({
    user_id: member.id,
    nickname: `Member ${index + 1}`,
    bio: BIO,
    photos: [randomUUID(), randomUUID()],
    area: member.area,
    hobbies: member.hobbies,
    work_attitude: member.workAttitude,
    cuisine,
    badges: BADGES,
  }));
  await insertRows(ctx.db, 'profiles', profiles);
}
