import { defineAccountModels } from './accounts.js';
import { defineConversationModels } from './conversations.js';
import { defineMatchModels } from './matches.js';
import { defineModerationModels } from './moderation.js';
import { definePickModels } from './picks.js';
import { defineProfileModels } from './profiles.js';

export function defineModels(sequelize) {
  const models = {
    ...defineAccountModels(sequelize),
    ...defineProfileModels(sequelize),
    ...defineMatchModels(sequelize),
    ...definePickModels(sequelize),
    ...defineConversationModels(sequelize),
    ...defineModerationModels(sequelize),
  };
  const { User, Session, Profile, Report, ReportDecision } = models;

  Session.belongsTo(User, { foreignKey: 'userId' });
  User.hasOne(Profile, { foreignKey: 'userId' });
  Report.belongsTo(User, { as: 'target', foreignKey: 'targetId' });
  ReportDecision.belongsTo(Report, { foreignKey: 'reportId' });
  ReportDecision.belongsTo(User, { as: 'reviewer', foreignKey: 'reviewerId' });

  return models;
}
