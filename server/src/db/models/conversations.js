import { DataTypes } from 'sequelize';
import { flag, list, position, uuidKey } from './columns.js';

const { ARRAY, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const defineConversationModels = (sequelize) => ({
  QuestionCard: sequelize.define('questionCard', {
    id: uuidKey(),
    position: position(),
    matchId: UUID,
    senderId: UUID,
    state: TEXT,
    questions: list(),
    origins: JSONB,
    discardedIds: list(),
    regenerated: flag(),
    answers: ARRAY(TEXT),
    sentAt: DATE,
    answeredAt: DATE,
  }),

  Message: sequelize.define('message', {
    id: uuidKey(),
    matchId: UUID,
    seq: INTEGER,
    senderId: UUID,
    clientId: TEXT,
    body: TEXT,
    removed: flag(),
    read: flag(),
    createdAt: DATE,
  }),

  DateProposal: sequelize.define('dateProposal', {
    id: uuidKey(),
    position: position(),
    matchId: UUID,
    proposerId: UUID,
    state: TEXT,
    placeId: TEXT,
    restaurant: JSONB,
    startAt: DATE,
    partySize: { type: INTEGER, defaultValue: 2 },
    createdAt: DATE,
    acceptedAt: DATE,
    bookingDeadline: DATE,
    askAgainAt: DATE,
    bookingRef: TEXT,
    cancelledAt: DATE,
    cancelledBy: UUID,
  }),
});
