// Birth dates are numbers of the form YYYYMMDD, so five years is a difference of 50,000.
const FIVE_YEARS = 5_0000;
const AGE_BANDS = 64;
const HASHES = 2 ** 32;

/** Spreads a change in any one bit over all 32. */
function scramble(bits) {
  const once = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}

export function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = scramble(hash + text.charCodeAt(index));
  return hash;
}

/**
 * Gives the function that places one member's candidates of equal score, lowest first.
 *
 * A want only counts if the other person is shown its sender. So those who already want the
 * member lead, and the last three rules read the same from both sides, which tends to show two
 * people to each other on the same day.
 */
export function tieOrder(member, { day, wantedBy, skippedBy }) {
  const dayHash = hashText(day);
  const ownHash = scramble(member.hash ^ dayHash);

  return (candidate) => {
    const ageBand = Math.floor(Math.abs(member.born - candidate.born) / FIVE_YEARS);
    const pairHash = scramble(ownHash + scramble(candidate.hash ^ dayHash)) >>> 0;
    // Each rule is a digit of one number, so it only counts where those above it are equal.
    let place = wantedBy.has(candidate.id) ? 0 : 1;
    place = place * 2 + (skippedBy.has(candidate.id) ? 1 : 0);
    place = place * AGE_BANDS + ageBand;
    place = place * 2 + (candidate.area === member.area ? 0 : 1);
    return place * HASHES + pairHash;
  };
}
