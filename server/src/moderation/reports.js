import { randomUUID } from 'node:crypto';
import { separate } from '../flows/endingMatches.js';
import { suspend } from '../flows/standing.js';
import { lockPair } from '../matches/createMatch.js';
import { conflict, notFound } from '../platform/errors.js';
import { pairOf } from '../policies/matchState.js';
import { wasEverShown } from '../policies/shownInPicks.js';
import { gatherEvidence } from './evidence.js';

export const REASONS = ['no_show', 'abuse', 'sexual', 'solicitation', 'personal_info', 'other'];
const SUSPENDING_REASONS = ['no_show', 'abuse'];
const ACTIONED_REPORTS_TO_SUSPEND = 2;

export function fileReport(ctx, reporterId, { targetId, reason, note }) {
  const { db } = ctx;
  return db.transaction(async () => {
    await lockPair(ctx, reporterId, targetId);
    const match = await db.Match.findOne({
      where: pairOf(reporterId, targetId),
      order: [['createdAt', 'DESC']],
    });
    if (!match && !(await wasEverShown(ctx, reporterId, targetId))) throw notFound('member');

    const earlier = await db.Report.findAll({
      where: { targetId },
      attributes: ['reporterId', 'state'],
      raw: true,
    });
    if (earlier.some((report) => report.reporterId === reporterId && report.state === 'open')) {
      throw conflict('already_reported', 'We already have your report and are looking into it.');
    }
    const actioned = earlier.filter(({ state }) => state === 'actioned');
    const autoSuspended =
      SUSPENDING_REASONS.includes(reason) && actioned.length >= ACTIONED_REPORTS_TO_SUSPEND;

    const subject = { id: randomUUID(), targetId, matchId: match?.id };
    await db.Report.create(
      {
        ...subject,
        reporterId,
        reason,
        note,
        autoSuspended,
        state: 'open',
        evidence: await gatherEvidence(ctx, subject),
        createdAt: ctx.clock.now(),
      },
      { returning: false },
    );

    await separate(ctx, reporterId, targetId, 'closed');
    await ctx.hub.publish([reporterId], 'picks:updated');
    if (autoSuspended) await suspend(ctx, await db.User.findByPk(targetId));
  });
}
