import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PRODUCTION_APP, ROOT } from '../../dev/exportApp.js';
import { createScratch } from '../../dev/server/scratch.js';
import { CARD_ANSWERS } from '../support/actions.js';
import { portrait } from '../support/factories.js';
import { runAsOperator } from '../support/productionProcess.js';
import { expectMessages, openChat, sendMessage } from './steps/chat.js';
import { expectHeading, press } from './steps/controls.js';
import { acceptDate, answerCard, proposeDate, sendCard } from './steps/match.js';
import { approveApplicant } from './steps/review.js';
import { declareEligibility, signInThroughPage } from './steps/signIn.js';
import { signUp } from './steps/signUp.js';
import { test as base } from './support/browsers.js';
import { LAPTOP } from './support/chromium.js';

const { expect } = base;

const LEFT_OUT = /^(dev|test|node_modules|dist|\..*)$/;

/** The project without dev/ and test/, with only the server installed and the web app built. */
async function installRelease(folder) {
  for (const name of await fs.readdir(ROOT)) {
    if (LEFT_OUT.test(name)) continue;
    await fs.cp(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  await promisify(execFile)('npm', ['ci', '--omit=dev', '-w', 'server', '--prefer-offline'], {
    cwd: folder,
  });
  await fs.cp(PRODUCTION_APP.webDir, path.join(folder, 'dist'), { recursive: true });
}

const test = base.extend({
  release: [
    async ({ playwright: _playwright }, provide) => {
      const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'sumire-release-'));
      await installRelease(folder);
      const scratch = await createScratch();
      const settings = await scratch.environment({ WEB_DIR: 'dist' });
      const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
      await fs.writeFile(path.join(folder, '.env'), lines);
      const env = { PUBLIC_URL: settings.PUBLIC_URL, npm_config_update_notifier: 'false' };
      const server = runAsOperator(['npm', 'start', '--silent'], env, folder);
      await server.healthy();

      async function admin(...args) {
        const command = runAsOperator(['npm', 'run', 'admin', '--', ...args], env, folder);
        expect(await command.ended).toMatchObject({ exitCode: 0 });
      }
      await provide({ folder, admin, url: env.PUBLIC_URL, inbox: scratch.inbox });

      const ending = await server.terminate();
      await scratch.remove();
      await fs.rm(folder, { recursive: true });
      expect(ending).toEqual({ exitCode: 0, output: '' });
    },
    { auto: true, timeout: 300_000 },
  ],
});

test('a release with no stand-ins takes two strangers from sign-up to a date', async ({
  release: { folder, admin, url, inbox },
  browsers,
}) => {
  test.slow();
  const installed = await fs.readdir(path.join(folder, 'node_modules'));
  expect(installed.filter((name) => /^(expo|smtp-server|sumire-dev)$/.test(name))).toEqual([]);

  async function signIn(email, options) {
    const page = await browsers.newPage(options);
    await page.goto(url);
    await signInThroughPage(page, inbox, email);
    return page;
  }

  await admin('make-reviewer', 'desk@sumire.example');
  const desk = await signIn('desk@sumire.example', LAPTOP);

  async function join(email, person) {
    const page = await signIn(email);
    await declareEligibility(page, '1995-05-05');
    await signUp(page, { ...person, photo: await portrait(person.gender.toLowerCase()) });
    await expectHeading(page, 'Your application is pending');
    // Away until both are approved, or the first one's picks would be made without the second.
    await page.goto('about:blank');
    return page;
  }

  const hers = await join('aoi@members.example', { nickname: 'Aoi', gender: 'Woman' });
  const his = await join('ren@members.example', {
    nickname: 'Ren',
    gender: 'Man',
    seeking: 'Woman',
  });
  await approveApplicant(desk, 'Aoi');
  await approveApplicant(desk, 'Ren');
  expect((await inbox.take('ren@members.example')).subject).toBe('Welcome to Sumire');

  for (const page of [hers, his]) {
    await page.goto(url);
    await press(page, 'Want a date');
  }
  for (const page of [hers, his]) {
    await press(page.getByRole('dialog', { name: 'It’s a match' }), 'Close');
    await page.getByRole('tab', { name: 'Matches' }).click();
    await press(page, /^(Aoi|Ren) Send your first question card/);
  }

  await sendCard(hers);
  await answerCard(his, CARD_ANSWERS);
  await expect(hers.getByRole('article', { name: 'Card 1' })).toContainText(CARD_ANSWERS[2]);

  await press(his, 'Upgrade');
  await expect(his.getByText('Purchases are not open yet')).toBeVisible();
  await admin('grant-paid', 'ren@members.example', '30');
  await admin('grant-paid', 'aoi@members.example', '30');
  await expectHeading(his, 'You’re a paid member');
  await press(his, 'Back');

  for (const page of [hers, his]) await openChat(page);
  await sendMessage(his, 'Dinner tomorrow?');
  await sendMessage(hers, 'Gladly.');
  await expectMessages(his, ['Dinner tomorrow?', 'Gladly.']);

  for (const page of [hers, his]) await page.getByRole('tab', { name: 'Questions' }).click();
  await proposeDate(his);
  await acceptDate(hers);
  for (const page of [hers, his]) {
    await expectHeading(page, 'It’s a date');
    await expect(page.getByRole('main')).toContainText('No table is reserved');
  }
});
