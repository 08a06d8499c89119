import { presentProfile } from '../profiles/presenters.js';

export const ID_SIDES = ['front', 'back'];

export const presentOwnApplication = (application) => ({
  id: application?.id ?? null,
  state: application?.state ?? 'draft',
  reason: application?.reason ?? null,
  socialUrl: application?.socialUrl ?? null,
  socialCode: application?.socialUrl ? application.socialCode : null,
  idSides: ID_SIDES.slice(0, application?.idImagePaths.length ?? 0),
  submittedAt: application?.submittedAt ?? null,
});

export const presentForReview = (application, member, now) => ({
  id: application.id,
  state: application.state,
  reason: application.reason,
  submittedAt: application.submittedAt,
  birthDate: member.birthDate,
  socialUrl: application.socialUrl,
  socialCode: application.socialCode,
  idImages: application.idImagePaths.map((_path, index) => ({
    side: ID_SIDES[index],
    url: `/staff/applications/${application.id}/id/${ID_SIDES[index]}`,
  })),
  profile: presentProfile(member, { now }),
});
