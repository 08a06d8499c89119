import { ageOf } from '../policies/age.js';
import { AREAS, CUISINES, HOBBIES, WORK_ATTITUDES } from './choices.js';

export const photoUrl = (userId, photoId) => `/photos/${userId}/${photoId}`;

/** All that another member ever sees of someone. Both arguments come from `loadMembers`. */
export function presentProfile(member, { viewer, now }) {
  const option = (labels, key, viewersOwn = []) => ({
    key,
    label: labels[key],
    shared: viewersOwn.includes(key),
  });
  return {
    id: member.id,
    nickname: member.nickname,
    age: ageOf(member, now),
    bio: member.bio,
    photos: member.photos.map((photoId) => photoUrl(member.id, photoId)),
    badges: member.badges,
    area: option(AREAS, member.area, [viewer?.area]),
    hobbies: member.hobbies.map((key) => option(HOBBIES, key, viewer?.hobbies)),
    workAttitude: option(WORK_ATTITUDES, member.workAttitude, [viewer?.workAttitude]),
    cuisines: member.cuisine.map((key) => option(CUISINES, key, viewer?.cuisine)),
  };
}
