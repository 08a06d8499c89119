import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'sumire.announced';
const REMEMBERED = 200;

let lastClaim = Promise.resolve();

async function claim(userId, notices) {
  // Both members of a match get a notice under one id, and may share a device.
  const entryFor = ({ id }) => `${userId} ${id}`;
  const announced = JSON.parse(await AsyncStorage.getItem(KEY)) ?? [];
  const fresh = notices.filter((notice) => !announced.includes(entryFor(notice)));
  if (fresh.length > 0) {
    const entries = [...announced, ...fresh.map(entryFor)].slice(-REMEMBERED);
    await AsyncStorage.setItem(KEY, JSON.stringify(entries));
  }
  return fresh;
}

/** Resolves to those of `notices` that this device has not announced before, and records them. */
export function claimUnannounced(userId, notices) {
  // One at a time, as a notice often comes two ways at once. If storage fails, repeat, not lose.
  lastClaim = lastClaim.then(() => claim(userId, notices)).catch(() => notices);
  return lastClaim;
}
