import { toHobbyMask } from './score.js';
import { hashText } from './tieOrder.js';

const audienceKey = (gender, seekingGender) => `${gender} seeking ${seekingGender}`;

function shelfOf({ group: { masks, shelves }, mask }) {
  const index = masks.indexOf(mask);
  if (index >= 0) return shelves[index];
  masks.push(mask);
  shelves.push([]);
  return shelves.at(-1);
}

/**
 * Everyone who can be picked, arranged for quick ranking: one group for each gender, sought
 * gender and work attitude. In a group, those with the same hobbies share a shelf and are scored
 * once between them: `masks[n]` holds the hobbies of everyone on `shelves[n]`.
 *
 * A member is `{ id, gender, seekingGender, birthDate, area, hobbies, workAttitude }`.
 */
export class Pool {
  #entries = new Map();
  #audiences = new Map();

  constructor(members = []) {
    for (const member of members) this.set(member);
  }

  get(id) {
    return this.#entries.get(id);
  }

  /** Adds a member, or replaces what is known of them. */
  set({ id, gender, seekingGender, birthDate, area, hobbies, workAttitude }) {
    this.delete(id);
    const group = this.#groupOf(gender, seekingGender, workAttitude);
    const born = Number(birthDate.replaceAll('-', ''));
    const entry = { id, area, born, hash: hashText(id), mask: toHobbyMask(hobbies), group };
    shelfOf(entry).push(entry);
    this.#entries.set(id, entry);
  }

  delete(id) {
    const entry = this.#entries.get(id);
    if (!entry) return;
    const shelf = shelfOf(entry);
    shelf.splice(shelf.indexOf(entry), 1);
    this.#entries.delete(id);
  }

  /** The groups whose gender the member seeks and who seek the member's gender. */
  groupsFor({ group }) {
    return this.#audiences.get(audienceKey(group.seekingGender, group.gender)) ?? [];
  }

  #groupOf(gender, seekingGender, workAttitude) {
    const key = audienceKey(gender, seekingGender);
    const groups = this.#audiences.get(key) ?? [];
    const known = groups.find((group) => group.workAttitude === workAttitude);
    if (known) return known;
    const group = { gender, seekingGender, workAttitude, masks: [], shelves: [] };
    this.#audiences.set(key, [...groups, group]);
    return group;
  }
}
