// What the app knows of one chat. The server numbers its messages 1, 2, 3… with no gaps, so pages
// and live events can be merged in any order, any number of times, and a missing one is noticed.

/** `firstSeq` is where the fetched pages begin, and null until one has come. */
export const EMPTY_HISTORY = { messages: [], removedIds: [], firstSeq: null };

/** Adds messages and removals from any source. A removal may come before its message. */
export function merge(history, { messages = [], removedIds = [] }) {
  const all = [...messages, ...history.messages];
  const removed = new Set([
    ...history.removedIds,
    ...removedIds,
    ...messages.filter((message) => message.removed).map(({ id }) => id),
  ]);
  const blankIfRemoved = (message) =>
    removed.has(message.id) ? { ...message, body: null, removed: true } : message;

  return {
    ...history,
    removedIds: [...removed],
    messages: [...new Map(all.map((message) => [message.seq, message])).values()]
      .sort((one, other) => one.seq - other.seq)
      .map(blankIfRemoved),
  };
}

/** Adds the newest page, or the one just before those already fetched. */
export function mergePage(history, page) {
  const pageStart = page.messages[0]?.seq ?? 1;
  return { ...merge(history, page), firstSeq: Math.min(history.firstSeq ?? Infinity, pageStart) };
}

export const isLoaded = (history) => history.firstSeq !== null;

export const hasEarlier = (history) => history.firstSeq > 1;

export const shownMessages = (history) =>
  isLoaded(history) ? history.messages.filter(({ seq }) => seq >= history.firstSeq) : [];

/** The sequence number up to which nothing is missing, and after which a catch-up asks. */
export function completeUpTo(history) {
  const start = history.firstSeq ?? 1;
  return (
    start - 1 + shownMessages(history).filter(({ seq }, index) => seq === start + index).length
  );
}

export const hasGap = (history) => history.messages.at(-1)?.seq > completeUpTo(history);

/**
 * Fetches whatever `history` lacks at its end. Each page goes to `apply` as a change to make to the
 * history as it is by then, since live events carry on meanwhile.
 */
export async function catchUp(history, fetchPage, apply) {
  if (!isLoaded(history)) {
    const newest = await fetchPage();
    apply((current) => mergePage(current, newest));
    return;
  }

  let after = completeUpTo(history);
  for (;;) {
    const page = await fetchPage({ after });
    apply((current) => merge(current, page));
    if (!page.hasMore) return;
    after = page.messages.at(-1).seq;
  }
}
