import { button, confirmDialog, heading } from './steps/controls.js';
import { introduceCouple } from './steps/match.js';
import { approveApplicant, decideOpenReport, openReportOn } from './steps/review.js';
import { expectAccessible } from './support/accessibility.js';
import { LAPTOP } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';

/** A report ends the reporter's own match, so it comes from someone new. */
async function reportFromAnotherMatch(sumire, target) {
  const reporter = await sumire.member({ nickname: 'Mei' });
  await sumire.match(reporter, target);
  await reporter.post('/reports', { targetId: target.id, reason: 'abuse', note: 'He was cruel.' });
}

test('acceptance 12: an expelled member leaves others’ picks, and their matches close', async ({
  sumire,
  open,
  browsers,
}) => {
  // The app hears that the match has ended just before it hears why.
  browsers.expectNetworkError(/403.*\/matches$/);
  const { her, him, matchId } = await introduceCouple(sumire);
  await sumire.member({ gender: 'man', nickname: 'Sota' });
  await reportFromAnotherMatch(sumire, him);
  const today = await open(await sumire.member({ nickname: 'Yui' }), '/member/today');
  const matches = await open(her, '/member/matches');
  const his = await open(him, '/member/matches');
  const picks = today.getByRole('toolbar', { name: 'Today’s picks' });
  await expect(picks.getByRole('button', { name: 'Ren' })).toBeVisible();
  await expect(matches.getByRole('button', { name: 'Ren' })).toBeVisible();
  await expect(his.getByRole('button', { name: 'Aoi' })).toBeVisible();

  const desk = await open(await sumire.reviewer(), '/', LAPTOP);
  await openReportOn(desk, 'Ren');
  await expect(desk.getByText('He was cruel.')).toBeVisible();
  await decideOpenReport(desk, 'Expel');
  await expect(desk.getByText('Member is expelled')).toBeVisible();
  await expectAccessible(desk);

  await expect(picks.getByRole('button', { name: 'Ren' })).toBeHidden();
  await expect(heading(today, 'Sota, 30')).toBeVisible();
  await expect(heading(matches, 'No matches just now')).toBeVisible();
  await expect(heading(his, 'You’ve been removed from Sumire')).toBeVisible();
  expect((await sumire.db.Match.findByPk(matchId)).state).toBe('closed');
});

test('a reviewer approves one applicant, rejects the next and signs out', async ({
  sumire,
  open,
}) => {
  const first = await sumire.applicant({ nickname: 'Hana' });
  const second = await sumire.applicant({ nickname: 'Mei' });
  const page = await open(await sumire.reviewer(), '/', LAPTOP);
  await expect(heading(page, 'Hana')).toBeVisible();
  await expect(page.getByText('12 April 1996')).toBeVisible();
  await expect(page.getByText((await first.get('/verification')).socialCode)).toBeVisible();
  await expect(button(page, 'Approve')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'ID, front, open at full size').click();
  await button(page, 'Actual size').click();
  await button(page, 'Close').click();
  await approveApplicant(page, 'Hana');
  expect((await first.get('/me')).step).toBe('member');

  await expect(heading(page, 'Mei')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await button(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Unreadable ID' }).click();
  const field = page.getByRole('textbox', { name: 'Reason' });
  await field.fill(`${await field.inputValue()} Daylight helps.`);
  await confirmDialog(page, 'Reject application');
  await expect(heading(page, 'Nobody is waiting')).toBeVisible();
  expect(await second.get('/verification')).toMatchObject({
    state: 'rejected',
    reason: expect.stringMatching(/^We couldn’t read your ID.* Daylight helps\.$/),
  });

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('removed content goes from a profile that is open', async ({ sumire, open }) => {
  const { her, him, matchId } = await introduceCouple(sumire, {
    him: { nickname: 'Buy my course' },
  });
  await reportFromAnotherMatch(sumire, him);
  const profile = await open(her, `/member/match/${matchId}/profile`);
  await expect(heading(profile, 'Buy my course, 30')).toBeVisible();

  const desk = await open(await sumire.reviewer(), '/review/reports', LAPTOP);
  await button(desk, 'Remove the nickname').click();
  await confirmDialog(desk, 'Remove');
  await expect(heading(profile, 'Member, 30')).toBeVisible();
  await expect(profile.getByText('Buy my course')).toHaveCount(0);
});

test('the second of two reviewers is told, and sees the first one’s decision', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/409/);
  const him = await sumire.member({ gender: 'man' });
  await reportFromAnotherMatch(sumire, him);
  const quicker = await sumire.reviewer();
  const first = await open(quicker, '/review/reports', LAPTOP);
  const second = await open(await sumire.reviewer(), '/review/reports');

  await second.getByRole('button', { name: 'Ren' }).click();
  await button(second, 'Expel').click();
  await decideOpenReport(first, 'Suspend');
  await confirmDialog(second, 'Expel');
  await expect(second.getByRole('alert')).toContainText('Another reviewer has just acted');
  await expect(second.getByText(`Suspended the member · ${quicker.email}`)).toBeVisible();
  expect((await him.get('/me')).step).toBe('suspended');

  await decideOpenReport(second, 'Reinstate');
  expect((await him.get('/me')).step).toBe('member');
  await button(second, 'Back').click();
  await expect(heading(second, 'No open reports')).toBeVisible();
});
