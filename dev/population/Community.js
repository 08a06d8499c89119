import seedrandom from 'seedrandom';
import { REPEAT_AFTER_DAYS, rankPicks } from '../../server/src/picks/ranking/rankPicks.js';
import { SHARE_OPENING_DAILY, chanceOfWant, poolOf } from './inventMembers.js';

/** Invented members living through days of picks, in memory, by the product's rules. */
export class Community {
  #members;
  #pool;
  #seed;
  #rank;
  #dayNumber = 0;

  constructor(members, seed, rank = rankPicks) {
    const withPast = ({ id, appeal }) => ({
      id,
      appeal,
      shownOn: new Map(),
      skippedByOn: new Map(),
      wantedBy: new Set(),
      matchedWith: new Set(),
    });
    this.#members = new Map(members.map((member) => [member.id, withPast(member)]));
    this.#pool = poolOf(members);
    this.#seed = seed;
    this.#rank = rank;
  }

  /**
   * Everyone gets their picks at dawn; then those who open the app act on all of them.
   * Gives the day's picks as `{ userId, candidateId, score, action, madeMatch }`.
   */
  liveDay(day) {
    this.#dayNumber++;
    const batches = [...this.#members.values()].map((member) => [member, this.#pick(member, day)]);
    // A stream of its own for openings, so that the same people open under any ranking.
    const opening = seedrandom.alea(`openings ${this.#seed} ${this.#dayNumber}`);
    const choosing = seedrandom.alea(`choices ${this.#seed} ${this.#dayNumber}`);

    return batches.flatMap(([member, picks]) => {
      const opens = opening() < SHARE_OPENING_DAILY;
      return picks.map(({ id, score }) => {
        const candidate = this.#members.get(id);
        const pick = {
          userId: member.id,
          candidateId: id,
          score,
          action: 'none',
          madeMatch: false,
        };
        member.shownOn.set(id, this.#dayNumber);
        if (!opens) return pick;
        pick.action = choosing() < chanceOfWant(candidate.appeal, score) ? 'want' : 'skip';
        if (pick.action === 'want') pick.madeMatch = this.#want(member, candidate);
        else this.#skip(member, candidate);
        return pick;
      });
    });
  }

  /** Wants that have been neither returned nor withdrawn, as `{ fromId, toId }`. */
  openWants() {
    return [...this.#members.values()].flatMap(({ id, wantedBy }) =>
      [...wantedBy].map((fromId) => ({ fromId, toId: id })),
    );
  }

  #pick({ id, shownOn, skippedByOn, wantedBy, matchedWith }, day) {
    const isRecent = (dayNumber) => this.#dayNumber - dayNumber <= REPEAT_AFTER_DAYS;
    return this.#rank(this.#pool, id, {
      day,
      excluded: { has: (other) => isRecent(shownOn.get(other)) || matchedWith.has(other) },
      wantedBy,
      skippedBy: { has: (other) => isRecent(skippedByOn.get(other)) },
    });
  }

  #want(member, candidate) {
    const isMutual = member.wantedBy.delete(candidate.id);
    if (isMutual) {
      member.matchedWith.add(candidate.id);
      candidate.matchedWith.add(member.id);
    } else {
      candidate.wantedBy.add(member.id);
    }
    return isMutual;
  }

  #skip(member, candidate) {
    candidate.wantedBy.delete(member.id);
    candidate.skippedByOn.set(member.id, this.#dayNumber);
  }
}
