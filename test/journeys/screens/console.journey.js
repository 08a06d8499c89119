import { agreeOnDate, answerCard, sendCard } from '../../support/actions.js';
import { expectHeading, heading, press } from '../steps/controls.js';
import { openReportOn } from '../steps/review.js';
import { LAPTOP } from '../support/chromium.js';
import { test } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { HER, HIM, longText } from './longest.js';

test('the reviewer console fits and reads well', async ({ sumire, open }) => {
  const couple = await sumire.couple({ him: { ...HIM, paid: true } });
  const { her, him, matchId, path } = couple;
  await answerCard(him, path, await sendCard(her, path));
  await (await him.connect()).request('message:send', { matchId, body: longText(300) });
  await him.post(`${(await agreeOnDate(sumire, couple)).path}/cancel`);
  await her.post('/reports', { targetId: him.id, reason: 'no_show', note: longText(500) });
  await sumire.applicant(HER);
  await sumire.applicant({ gender: 'man' });

  const reviewer = await sumire.reviewer();
  const desk = await open(reviewer, '/', LAPTOP);
  await expectHeading(desk, 'Identity');
  await inspect(desk, 'console-applicant', [LAPTOP]);
  await press(desk, 'Reject');
  await inspect(desk, 'console-reject', [LAPTOP]);
  await press(desk, 'Cancel');
  await openReportOn(desk, HIM.nickname);
  await inspect(desk, 'console-report', [LAPTOP]);
  await heading(desk, 'Profile').scrollIntoViewIfNeeded();
  await inspect(desk, 'console-evidence', [LAPTOP]);
  await desk.getByRole('tab', { name: 'Suspended' }).click();
  await expectHeading(desk, 'Nobody is suspended');
  await inspect(desk, 'console-empty', [LAPTOP]);

  const phone = await open(reviewer, '/review/reports');
  await expectHeading(phone, 'Reports');
  await inspect(phone, 'console-queue');
  await press(phone, new RegExp(`^${HIM.nickname}`));
  await expectHeading(phone, 'As it stood when reported');
  await inspect(phone, 'console-report');
});
