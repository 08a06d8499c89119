import { sendMessage as storeMessage } from '../../server/src/chat/messages.js';
import { grantPaidPeriod } from '../../server/src/membership/membership.js';
import { DAY, MINUTE } from '../../server/src/platform/time.js';
import { refused } from '../support/client.js';
import {
  bubbles,
  composer,
  expectMessages,
  openChat,
  sendMessage,
  submitMessage,
} from './steps/chat.js';
import { introduceCouple } from './steps/match.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const BOTH_PAID = { her: { paid: true }, him: { paid: true } };

const chatOf = (matchId) => `/member/match/${matchId}?tab=chat`;

/** Reloads the page with a socket that can be cut just as the server answers a message. */
async function withFragileSocket(page) {
  let losesReply = false;
  await page.routeWebSocket(/\/ws$/, (app) => {
    const server = app.connectToServer();
    app.onMessage((frame) => {
      if (losesReply && frame.includes('message:send')) {
        losesReply = false;
        server.onMessage(() => app.close());
      }
      server.send(frame);
    });
  });
  await page.reload();
  return {
    loseNextReply() {
      losesReply = true;
    },
  };
}

test('acceptance 8: a free member is asked to upgrade, and direct calls are refused', async ({
  sumire,
  open,
}) => {
  const { her, him, matchId, path } = await introduceCouple(sumire, { him: { paid: true } });
  const hers = await open(her, `/member/match/${matchId}`);
  await openChat(hers);
  await expect(hers.getByRole('heading', { name: 'Chat comes with membership' })).toBeVisible();
  await expect(composer(hers)).toHaveCount(0);
  await expectAccessible(hers);

  const his = await open(him, chatOf(matchId));
  await expect(his.getByText('Aoi can’t read chat yet')).toBeVisible();
  await sendMessage(his, 'Shall we try the ramen place?');
  await expect(hers.getByRole('heading', { name: '1 message is waiting' })).toBeVisible();
  await expect(hers.getByText('ramen')).toHaveCount(0);

  await refused(her.get(`${path}/messages`), 403, 'membership_required');
  const socket = await her.connect();
  const reply = await socket.request('message:send', { matchId, body: 'Hello' });
  expect(reply.event).toBe('forbidden');
  expect((await him.get(`${path}/messages`)).messages).toHaveLength(1);
});

test('acceptance 11: a message with an e-mail address is blocked', async ({ sumire, open }) => {
  const { her, him, matchId, path } = await introduceCouple(sumire, BOTH_PAID);
  const page = await open(him, chatOf(matchId));

  await submitMessage(page, 'Write to ren@example.com');
  await expect(page.getByText('“ren@example.com” looks like an e-mail address')).toBeVisible();
  await expect(composer(page)).toHaveValue('Write to ren@example.com');
  await expect(bubbles(page)).toHaveCount(0);

  await sendMessage(page, 'Write to me here');
  await expectAccessible(page);
  const { messages } = await her.get(`${path}/messages`);
  expect(messages.map(({ body }) => body)).toEqual(['Write to me here']);
});

test('a member subscribes, then chats across drops and a restart', async ({
  sumire,
  open,
  browsers,
}) => {
  browsers.expectNetworkError(/ERR_CONNECTION|ERR_EMPTY_RESPONSE|WebSocket connection/);
  const { her, him, matchId, path } = await introduceCouple(sumire, { him: { paid: true } });
  const hers = await open(her, chatOf(matchId));
  const his = await open(him, chatOf(matchId));
  const hisSocket = await withFragileSocket(his);
  await sendMessage(his, 'Good evening');

  await hers.getByRole('button', { name: 'See membership' }).click();
  await hers.getByRole('radio', { name: /Three months/ }).click();
  await hers.getByRole('button', { name: 'Subscribe for ¥9,600' }).click();
  await expect(hers.getByText('Three months. Renews on 1 May 2027.')).toBeVisible();
  await hers.getByRole('button', { name: 'Continue' }).click();
  await expectMessages(hers, ['Good evening']);
  await sendMessage(hers, 'Here I am');
  await expect(his.getByText('can’t read chat yet')).toHaveCount(0);

  for (const text of ['In a tunnel', 'And another']) {
    hisSocket.loseNextReply();
    await sendMessage(his, text);
  }

  const { ctx } = await sumire.addServer();
  await sumire.restart(async () => {
    await expect(his.getByText(/offline/i)).toBeVisible();
    await composer(his).fill('Typed in the dark');
    await storeMessage(ctx, her.id, { matchId, clientId: 'other-phone', body: 'Still there?' });
  });
  await his.getByRole('button', { name: 'Send message' }).click();

  const said = [
    'Good evening',
    'Here I am',
    'In a tunnel',
    'And another',
    'Still there?',
    'Typed in the dark',
  ];
  await expectMessages(hers, said);
  await expectMessages(his, said);
  await expect.poll(async () => (await her.get(path)).unreadCount).toBe(0);
});

test('a chat of 5,000 messages opens at its end, pages back and follows a burst', async ({
  sumire,
  open,
}) => {
  const { her, him, matchId } = await introduceCouple(sumire, BOTH_PAID);
  await sumire.db.Message.bulkCreate(
    Array.from({ length: 5000 }, (_, index) => ({
      matchId,
      seq: index + 1,
      senderId: index % 2 ? her.id : him.id,
      clientId: `earlier-${index}`,
      body: `Line ${index + 1}.`,
      createdAt: sumire.clock.now(),
    })),
  );
  const page = await open(him, chatOf(matchId));
  await expect(bubbles(page, 'Line 5000.')).toBeInViewport({ ratio: 1 });
  expect(await bubbles(page).count()).toBeLessThan(50);

  await bubbles(page, 'Line 5000.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(bubbles(page, /Line 493\d\./).first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await sendMessage(page, 'Back to today');
  await expect(bubbles(page, 'Back to today')).toBeInViewport({ ratio: 1 });

  const socket = await her.connect();
  const burst = [...Array(8).fill('A long story. '.repeat(30)), 'The end'];
  await Promise.all(burst.map((body) => socket.request('message:send', { matchId, body })));
  await expect(bubbles(page, 'The end')).toBeInViewport({ ratio: 1 });
});

test('an open chat locks when the paid period ends', async ({ sumire, open }) => {
  const { him } = await introduceCouple(sumire);
  await grantPaidPeriod(sumire.ctx, him.id, 1);
  const page = await open(him, '/member/matches');
  await page.getByRole('button', { name: /Aoi/ }).click();
  await openChat(page);
  await sendMessage(page, 'Until tomorrow');

  await sumire.moveClock(DAY + MINUTE);
  await expect(page.getByRole('heading', { name: 'Your membership has ended' })).toBeVisible();
  await expect(bubbles(page)).toHaveCount(0);
});
