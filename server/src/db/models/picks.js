import { DataTypes } from 'sequelize';
import { keyPart, uuidKey } from './columns.js';

const { DATE, DATEONLY, REAL, TEXT, UUID } = DataTypes;

export const definePickModels = (sequelize) => ({
  PickBatch: sequelize.define('pickBatch', {
    userId: keyPart(UUID),
    day: keyPart(DATEONLY),
    expiresAt: DATE,
  }),

  DailyPick: sequelize.define('dailyPick', {
    id: uuidKey(),
    userId: UUID,
    candidateId: UUID,
    day: DATEONLY,
    score: REAL,
    action: TEXT,
    expiresAt: DATE,
  }),

  Like: sequelize.define('like', { fromId: keyPart(UUID), toId: keyPart(UUID), createdAt: DATE }),
});
