import { DataTypes } from 'sequelize';
import { flag, keyPart, list, position, uuidKey } from './columns.js';

const { DATE, TEXT, UUID } = DataTypes;

export const defineMatchModels = (sequelize) => ({
  Match: sequelize.define('match', {
    id: uuidKey(),
    userA: UUID,
    userB: UUID,
    state: TEXT,
    createdAt: DATE,
    dateDeadline: DATE,
    endedAt: DATE,
    seenBy: list(UUID),
    expiryWarned: flag(),
  }),

  Block: sequelize.define('block', { userA: keyPart(UUID), userB: keyPart(UUID) }),

  Notice: sequelize.define('notice', {
    userId: keyPart(UUID),
    id: keyPart(UUID),
    position: position(),
    kind: TEXT,
    matchId: UUID,
    createdAt: DATE,
  }),
});
