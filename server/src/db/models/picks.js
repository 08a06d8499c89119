import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

const { DATE, DATEONLY, REAL, TEXT, UUID } = DataTypes;

export const definePickModels = (sequelize) => ({
  DailyPick: sequelize.define('dailyPick', {
    id: uuidKey(),
    userId: UUID,
    candidateId: UUID,
    day: DATEONLY,
    score: REAL,
    action: TEXT,
    expiresAt: DATE,
  }),
});
