import { Op } from 'sequelize';
import { expel, reinstate, suspend } from '../flows/standing.js';
import { conflict, notFound } from '../platform/errors.js';
import { lockUser } from '../policies/access.js';
import { removeContent } from './contentRemoval.js';

/** What a reviewer may do next, given the report and its target's sanction. */
export function actionsFor({ state }, sanction) {
  const allowed = {
    dismiss: state === 'open',
    remove_content: state !== 'dismissed',
    suspend: state === 'open' ? sanction !== 'expelled' : state === 'actioned' && !sanction,
    reinstate: sanction === 'suspended',
    expel: state === 'open' || (state === 'actioned' && sanction !== 'expelled'),
  };
  return Object.keys(allowed).filter((action) => allowed[action]);
}

/** Whether a suspension rests on anything but this report: another one, or a reviewer's word. */
async function hasOtherGrounds({ db }, { id, targetId }) {
  const otherReports = await db.Report.count({
    where: { targetId, state: 'open', autoSuspended: true, id: { [Op.ne]: id } },
  });
  const lastWord = await db.ReportDecision.findOne({
    where: { action: ['suspend', 'reinstate'] },
    include: { model: db.Report, where: { targetId }, attributes: [] },
    order: [['id', 'DESC']],
  });
  return otherReports > 0 || lastWord?.action === 'suspend';
}

// Each action returns the report's new state.
const ACTIONS = {
  async dismiss(ctx, { report, target }) {
    const wasSuspendedByIt = report.autoSuspended && target.sanction === 'suspended';
    if (wasSuspendedByIt && !(await hasOtherGrounds(ctx, report))) await reinstate(ctx, target);
    return 'dismissed';
  },
  async remove_content(ctx, { report, content }) {
    await removeContent(ctx, report, content);
    return 'actioned';
  },
  async suspend(ctx, { target }) {
    await suspend(ctx, target);
    return 'actioned';
  },
  async reinstate(ctx, { report, target }) {
    await reinstate(ctx, target);
    return report.state;
  },
  async expel(ctx, { target }) {
    await expel(ctx, target);
    return 'actioned';
  },
};

export const ACTION_NAMES = Object.keys(ACTIONS);

export async function findReport({ db }, id, options) {
  const report = await db.Report.findByPk(id, options);
  if (!report) throw notFound('report');
  return report;
}

/** `version` counts the decisions the reviewer had seen, so two at once cannot both go through. */
export function decideReport(ctx, reviewerId, reportId, { action, content, version }) {
  const { db } = ctx;
  return db.transaction(async () => {
    const report = await findReport(ctx, reportId, { lock: 'NO KEY UPDATE' });
    const target = await lockUser(ctx, report.targetId);
    if ((await db.ReportDecision.count({ where: { reportId } })) !== version) {
      throw conflict('already_decided', 'Another reviewer has just acted on this report.');
    }
    if (!actionsFor(report, target.sanction).includes(action)) {
      throw conflict('action_unavailable', 'That no longer applies to this report or member.');
    }

    const state = await ACTIONS[action](ctx, { report, target, content });
    await report.update({ state });
    await db.ReportDecision.create({
      reportId,
      reviewerId,
      action,
      content,
      createdAt: ctx.clock.now(),
    });
  });
}
