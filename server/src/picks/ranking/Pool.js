import { toHobbyMask } from './score.js';
import { hashText } from './tieOrder.js';

const audienceKey = (gender, seekingGender) => `${gender} seeking ${seekingGender}`;

/**
 * Everyone who can be picked, arranged for quick ranking: one group for each gender, sought
 * gender and work attitude, with the group's hobby masks side by side in an array of their own.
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
    const entry = {
      id,
      area,
      born: Number(birthDate.replaceAll('-', '')),
      hash: hashText(id),
      mask: toHobbyMask(hobbies),
      group,
      position: group.entries.length,
    };
    group.entries.push(entry);
    group.masks.push(entry.mask);
    this.#entries.set(id, entry);
  }

  delete(id) {
    const entry = this.#entries.get(id);
    if (!entry) return;
    // The group's last entry fills the gap, so nothing else has to move.
    const { group, position } = entry;
    const last = group.entries.at(-1);
    last.position = position;
    group.entries[position] = last;
    group.masks[position] = last.mask;
    group.entries.pop();
    group.masks.pop();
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
    const group = { gender, seekingGender, workAttitude, entries: [], masks: [] };
    this.#audiences.set(key, [...groups, group]);
    return group;
  }
}
