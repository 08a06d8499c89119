import { toCalendarDate } from './dates';

// A message keeps its key from the moment it is typed, so its bubble stays put once it is stored.
const keyOf = ({ senderId, clientId }) => `${senderId} ${clientId}`;

const dayOf = ({ createdAt }) => toCalendarDate(new Date(createdAt));

/** The rows of a chat: stored messages, then those of the outbox that are not among them. */
export function chatRows(stored, unsent, userId) {
  const storedKeys = new Set(stored.map(keyOf));
  const waiting = unsent
    .map((message) => ({ ...message, senderId: userId }))
    .filter((message) => !storedKeys.has(keyOf(message)));

  return [...stored, ...waiting].map((message, index, all) => ({
    delivery: 'sent',
    ...message,
    key: keyOf(message),
    isOwn: message.senderId === userId,
    startsDay: index === 0 || dayOf(all[index - 1]) !== dayOf(message),
    endsTurn: all[index + 1]?.senderId !== message.senderId,
  }));
}
