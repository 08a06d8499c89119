import { DataTypes } from 'sequelize';
import { flag, position, uuidKey } from './columns.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

export const defineModerationModels = (sequelize) => ({
  Report: sequelize.define('report', {
    id: uuidKey(),
    position: position(),
    reporterId: UUID,
    targetId: UUID,
    matchId: UUID,
    reason: TEXT,
    note: TEXT,
    state: TEXT,
    autoSuspended: flag(),
    evidence: JSONB,
    createdAt: DATE,
  }),

  ReportDecision: sequelize.define('reportDecision', {
    id: { ...position(), primaryKey: true },
    reportId: UUID,
    reviewerId: UUID,
    action: TEXT,
    content: JSONB,
    createdAt: DATE,
  }),
});
