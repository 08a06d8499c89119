import { Op } from 'sequelize';
import { endSessions } from '../accounts/sessions.js';
import { erasePickHistory } from '../picks/departures.js';
import { lockUser } from '../policies/access.js';
import { involving } from '../policies/matchState.js';
import { photoFolder } from '../profiles/photos.js';
import { idImageFolder } from '../screening/applications.js';

// What stays: reports, blocks, the sanction, the subscription, and the keyed hash of the address
// that ties them to whoever signs in with it again.
async function erase(ctx, user) {
  const { db } = ctx;
  const userId = user.id;
  const matches = await db.Match.findAll({ where: involving(userId), attributes: ['id'] });

  for (const Model of [db.Message, db.QuestionCard]) {
    await Model.destroy({ where: { matchId: matches.map(({ id }) => id) } });
  }
  for (const Model of [db.Profile, db.SignupAnswer, db.SignupDraft, db.Verification, db.Notice]) {
    await Model.destroy({ where: { userId } });
  }
  await erasePickHistory(ctx, userId);
  await endSessions(ctx, { userId });
  await ctx.jobs.add('removeFiles', { names: [photoFolder(userId), idImageFolder(userId)] });
  await user.update({
    email: null,
    birthDate: null,
    relationshipStatus: null,
    gender: null,
    seekingGender: null,
    timeZone: 'UTC',
    eraseAt: null,
  });
}

export async function eraseDeparted(ctx) {
  const due = await ctx.db.User.findAll({
    where: { eraseAt: { [Op.lte]: ctx.clock.now() } },
    attributes: ['id'],
  });
  for (const { id } of due) {
    await ctx.db.transaction(async () => {
      const user = await lockUser(ctx, id);
      if (user.eraseAt && user.eraseAt <= ctx.clock.now()) await erase(ctx, user);
    });
  }
}
