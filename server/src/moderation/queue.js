import { notFound } from '../platform/errors.js';
import { actionsFor, findReport } from './decisions.js';
import { evidencePhotoFile } from './evidence.js';

const PAGE_SIZE = 20;

// Fixed SQL fragments, chosen by name.
export const VIEWS = {
  open: { filter: "state = 'open'", order: 'auto_suspended DESC, position' },
  suspended: {
    filter: "target_id = ANY(ARRAY(SELECT id FROM users WHERE sanction = 'suspended'))",
    order: 'position DESC',
  },
  decided: { filter: "state <> 'open'", order: 'position DESC' },
};

const summaries = ({ db }, { filter, order }, bind, offset = 0) =>
  db.query(
    `SELECT id, reason, note, state, auto_suspended AS "autoSuspended", created_at AS "createdAt",
            (SELECT nickname FROM profiles WHERE user_id = target_id) AS "targetNickname"
       FROM reports WHERE ${filter} ORDER BY ${order} LIMIT ${PAGE_SIZE + 1} OFFSET $offset`,
    { ...bind, offset },
  );

export async function reportQueue(ctx, { view, offset }) {
  const reports = await summaries(ctx, VIEWS[view], {}, offset);
  const openCount = await ctx.db.Report.count({ where: { state: 'open' } });
  return { reports: reports.slice(0, PAGE_SIZE), hasMore: reports.length > PAGE_SIZE, openCount };
}

export async function reportDetail(ctx, id) {
  const { db } = ctx;
  const report = await findReport(ctx, id, {
    include: { association: 'target', attributes: ['status', 'sanction'] },
  });
  const { target, targetId } = report;
  const [decisions, otherReports] = await Promise.all([
    db.ReportDecision.findAll({
      where: { reportId: id },
      include: { association: 'reviewer', attributes: ['email'] },
      order: ['id'],
    }),
    summaries(
      ctx,
      { filter: 'target_id = $targetId AND id <> $id', order: 'position DESC' },
      { targetId, id },
    ),
  ]);

  return {
    id,
    reason: report.reason,
    note: report.note,
    state: report.state,
    autoSuspended: report.autoSuspended,
    createdAt: report.createdAt,
    target: { id: targetId, status: target.status, sanction: target.sanction },
    evidence: report.evidence,
    otherReports,
    decisions: decisions.map(({ action, content, reviewer, createdAt }) => ({
      action,
      content,
      reviewer: reviewer.email,
      createdAt,
    })),
    version: decisions.length,
    actions: actionsFor(report, target.sanction),
  };
}

export async function locateEvidencePhoto(ctx, { id, photoId }) {
  const { evidence } = await findReport(ctx, id);
  if (!evidence.photoIds.includes(photoId)) throw notFound('photo');
  return ctx.files.locate(evidencePhotoFile(id, photoId));
}
