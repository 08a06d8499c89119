import { HOUR, later } from '../../server/src/platform/time.js';

// Things members and reviewers do through the API, for tests whose subject lies beyond them.

export const CARD_ANSWERS = ['The one by the sea.', 'My first teacher.', 'Anything with noodles.'];
/** Its hours are unknown, so it can be proposed for any time. */
export const ANY_TIME_PLACE = 'r_0108';

export async function sendCard(sender, matchPath) {
  const draft = await sender.post(`${matchPath}/questions`);
  return sender.post(`${matchPath}/questions/${draft.id}/send`);
}

export const answerCard = (recipient, matchPath, card, answers = CARD_ANSWERS) =>
  recipient.post(`${matchPath}/questions/${card.id}/answers`, { answers });

/** Proposes a date three days ahead, and returns it with its `path`. */
export async function proposeDate({ clock }, proposer, matchPath, plan) {
  const proposal = await proposer.post(`${matchPath}/proposals`, {
    placeId: ANY_TIME_PLACE,
    startAt: later(clock.now(), 72 * HOUR),
    ...plan,
  });
  return { ...proposal, path: `${matchPath}/proposals/${proposal.id}` };
}

/** He proposes and she accepts. Returns once the booking service has been asked. */
export async function agreeOnDate(sumire, { her, him, path }) {
  const proposal = await proposeDate(sumire, him, path);
  await her.post(`${proposal.path}/accept`);
  await sumire.waitForJobs();
  return proposal;
}

/** Files a report, and returns its id and a way for a reviewer to decide on it. */
export async function report(sumire, reporter, target, reason = 'abuse') {
  await reporter.post('/reports', { targetId: target.id, reason, note: 'See the exchange.' });
  const { id } = await sumire.db.Report.findOne({
    where: { reporterId: reporter.id, targetId: target.id, state: 'open' },
  });
  const path = `/staff/reports/${id}`;
  async function decide(action, content) {
    const reviewer = await sumire.reviewer();
    const { version } = await reviewer.get(path);
    await reviewer.post(`${path}/decisions`, { action, content, version });
  }
  return { id, path, decide };
}

export const noticeKinds = async (member) =>
  (await member.get('/notices')).notices.map(({ kind }) => kind);

/** Counts how simultaneous attempts ended: 'ok', or its error code. */
export async function outcomesOf(attempts) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(attempts)) {
    const outcome = reason ? (reason.code ?? reason.message) : 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
