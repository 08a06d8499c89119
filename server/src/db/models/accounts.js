import { DataTypes } from 'sequelize';
import { counter, flag, keyPart, list, uuidKey } from './columns.js';

const { DATE, DATEONLY, TEXT, UUID } = DataTypes;

export const defineAccountModels = (sequelize) => ({
  User: sequelize.define('user', {
    id: uuidKey(),
    authId: TEXT,
    email: TEXT,
    role: TEXT,
    status: TEXT,
    sanction: TEXT,
    birthDate: DATEONLY,
    relationshipStatus: TEXT,
    gender: TEXT,
    seekingGender: TEXT,
    timeZone: TEXT,
    mutedTopics: list(),
    createdAt: DATE,
    lastSeenAt: DATE,
    eraseAt: DATE,
  }),

  Session: sequelize.define('session', {
    id: uuidKey(),
    tokenHash: TEXT,
    userId: UUID,
    ticketEmail: TEXT,
    pushToken: TEXT,
    expiresAt: DATE,
  }),

  SignInAttempt: sequelize.define('signInAttempt', {
    id: uuidKey(),
    email: TEXT,
    codeHash: TEXT,
    tries: counter(),
    codeChallenge: TEXT,
    grantHash: TEXT,
    expiresAt: DATE,
  }),

  Membership: sequelize.define('membership', {
    userId: keyPart(UUID),
    plan: TEXT,
    currentPeriodEnd: DATE,
    autoRenew: flag(),
    externalSubscriptionId: TEXT,
    grantedUntil: DATE,
    askBillingAt: DATE,
  }),
});
