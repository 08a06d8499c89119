import { AREAS, CUISINES } from '../profiles/choices.js';
import { isComing, isFixed, stateAt } from './proposalState.js';

export const presentRestaurant = (restaurant) => ({
  placeId: restaurant.placeId,
  name: restaurant.name,
  address: restaurant.address,
  area: { key: restaurant.area, label: AREAS[restaurant.area] },
  cuisine: { key: restaurant.cuisine, label: CUISINES[restaurant.cuisine] },
  lat: restaurant.lat,
  lng: restaurant.lng,
  rating: restaurant.rating,
  photoRef: restaurant.photoRef,
  photoUrl: restaurant.photoRef && `/restaurants/${restaurant.placeId}/photo`,
  timeZone: restaurant.timeZone,
  sample: restaurant.sample,
});

export function presentProposal(proposal, viewerId, now) {
  const state = stateAt(proposal, now);
  const mine = proposal.proposerId === viewerId;
  return {
    id: proposal.id,
    state,
    mine,
    restaurant: presentRestaurant(proposal.restaurant),
    startAt: proposal.startAt,
    past: proposal.startAt <= now,
    partySize: proposal.partySize,
    bookingDeadline: state === 'booking' ? proposal.bookingDeadline : null,
    bookingRef: state === 'confirmed' ? proposal.bookingRef : null,
    can: {
      reply: state === 'proposed' && !mine,
      withdraw: state === 'proposed' && mine,
      cancel: isComing(proposal, now) && isFixed(proposal, now),
    },
  };
}
