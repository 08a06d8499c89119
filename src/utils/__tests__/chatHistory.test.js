import fc from 'fast-check';

import {
  catchUp,
  completeUpTo,
  EMPTY_HISTORY,
  hasEarlier,
  hasGap,
  merge,
  mergePage,
  shownMessages,
} from '../chatHistory';

const PAGE_SIZE = 4;
const SEEDED = { seed: 6, numRuns: 300 };

const message = (seq) => ({ id: `id-${seq}`, seq, body: `Line ${seq}`, removed: false });
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const seqsOf = (history) => shownMessages(history).map(({ seq }) => seq);

function pageOf(stored, { before = Infinity, after } = {}) {
  const rows = stored.filter(({ seq }) => seq > (after ?? 0) && seq < before);
  const isCatchUp = after !== undefined;
  return {
    messages: isCatchUp ? rows.slice(0, PAGE_SIZE) : rows.slice(-PAGE_SIZE),
    hasMore: rows.length > PAGE_SIZE,
    removedIds: stored.filter(({ removed }) => isCatchUp && removed).map(({ id }) => id),
  };
}

/** A server and an app joined by a network that may delay, repeat or lose anything. */
function createWorld() {
  const stored = [];
  const inFlight = [];
  const world = { stored, history: EMPTY_HISTORY };
  const apply = (update) => {
    world.history = update(world.history);
  };
  const delay = (update) => inFlight.push(update);
  const fetchPage = async (params) => pageOf(stored, params);

  function earlierPage() {
    const page = pageOf(stored, { before: world.history.firstSeq });
    return (history) => mergePage(history, page);
  }

  return Object.assign(world, {
    send(pick) {
      for (let left = (pick % 6) + 1; left > 0; left--) {
        const sent = message(stored.length + 1);
        stored.push(sent);
        delay((history) => merge(history, { messages: [sent] }));
      }
    },
    remove(pick) {
      const target = stored[pick % stored.length];
      if (!target) return;
      stored[target.seq - 1] = { ...target, body: null, removed: true };
      delay((history) => merge(history, { removedIds: [target.id] }));
    },
    arrive: (pick) => inFlight.length > 0 && apply(inFlight[pick % inFlight.length]),
    startCatchUp: () => catchUp(world.history, fetchPage, delay),
    scrollBack: () => hasEarlier(world.history) && delay(earlierPage()),
    async settle() {
      await catchUp(world.history, fetchPage, apply);
      while (hasEarlier(world.history)) apply(earlierPage());
    },
  });
}

const steps = fc.array(
  fc.tuple(
    fc.constantFrom('send', 'remove', 'arrive', 'arrive', 'startCatchUp', 'scrollBack'),
    fc.nat(500),
  ),
  { maxLength: 60, size: 'max' },
);

test('whatever the network does, messages show once and in order, and a catch-up mends the rest', () =>
  fc.assert(
    fc.asyncProperty(steps, async (story) => {
      const world = createWorld();
      for (const [step, pick] of story) {
        await world[step](pick);
        const seqs = seqsOf(world.history);
        expect(seqs.every((seq, index) => index === 0 || seq > seqs[index - 1])).toBe(true);
      }
      await world.settle();
      expect(shownMessages(world.history)).toEqual(world.stored);
      expect(hasGap(world.history)).toBe(false);
    }),
    SEEDED,
  ));

test('a gap is noticed exactly when a message before the last is missing', () =>
  fc.assert(
    fc.property(fc.shuffledSubarray(upTo(6)), (arrived) => {
      const history = arrived.reduce(
        (known, seq) => merge(known, { messages: [message(seq)] }),
        mergePage(EMPTY_HISTORY, { messages: [] }),
      );
      const firstMissing = upTo(7).find((seq) => !arrived.includes(seq));
      expect(completeUpTo(history)).toBe(firstMissing - 1);
      expect(hasGap(history)).toBe(arrived.some((seq) => seq > firstMissing));
    }),
    SEEDED,
  ));

test('a late copy never brings back a removed message’s words', () => {
  const removedFirst = merge(EMPTY_HISTORY, { removedIds: ['id-1'] });
  const history = mergePage(removedFirst, { messages: [message(1)] });
  expect(shownMessages(history)).toEqual([{ id: 'id-1', seq: 1, body: null, removed: true }]);
});
