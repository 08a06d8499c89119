import { DataTypes } from 'sequelize';
import { counter, flag, keyPart, list, position, uuidKey } from './columns.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

export const defineProfileModels = (sequelize) => ({
  SignupDraft: sequelize.define('signupDraft', {
    userId: keyPart(UUID),
    answers: { type: JSONB, defaultValue: {} },
    photos: list(),
  }),

  SignupAnswer: sequelize.define('signupAnswer', {
    userId: keyPart(UUID),
    questionKey: keyPart(TEXT),
    value: TEXT,
  }),

  Profile: sequelize.define('profile', {
    userId: keyPart(UUID),
    nickname: TEXT,
    bio: TEXT,
    bioVariant: counter(),
    bioEdited: flag(),
    photos: list(),
    area: TEXT,
    hobbies: list(),
    workAttitude: TEXT,
    cuisine: list(),
    badges: list(),
  }),

  Verification: sequelize.define('verification', {
    id: uuidKey(),
    position: position(),
    userId: UUID,
    state: TEXT,
    socialUrl: TEXT,
    socialCode: TEXT,
    socialLinked: flag(),
    idImagePaths: list(),
    deleteImagesAt: DATE,
    submittedAt: DATE,
    reason: TEXT,
    reviewedBy: UUID,
    reviewedAt: DATE,
  }),
});
