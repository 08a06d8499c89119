import { presentProfile } from '../profiles/presenters.js';
import { reasonFor } from './reason.js';

export const presentToday = ({ day, expiresAt, picks }, { viewer, now }) => ({
  day,
  refreshAt: expiresAt,
  picks: picks.map(({ id, action, candidate }) => ({
    id,
    action,
    reason: reasonFor(viewer, candidate),
    profile: presentProfile(candidate, { viewer, now }),
  })),
});
