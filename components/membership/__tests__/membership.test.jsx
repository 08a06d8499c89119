import { fireEvent, screen } from '@testing-library/react-native';

import { BillingError } from '@/src/services/billing';
import { refuse } from '@/test/screens/fakeServer';
import { hoursFromNow } from '@/test/screens/fixtures';
import { passTime, renderApp } from '@/test/screens/renderApp';

const REFRESH = 'POST /membership/refresh';
const SUBSCRIBE = 'Subscribe for ¥100';

const FREE = {
  tier: 'free',
  plan: null,
  currentPeriodEnd: null,
  autoRenew: false,
  purchasesOpen: true,
};
const GIFT = { ...FREE, tier: 'paid', currentPeriodEnd: hoursFromNow(720) };
const RENEWING = { ...GIFT, plan: 'one_month', autoRenew: true };

const buildBilling = (overrides) => ({
  getPlans: async () => [
    { plan: 'one_month', price: '¥100' },
    { plan: 'three_month', price: '¥250' },
  ],
  getStatus: async () => FREE,
  purchase: async () => RENEWING,
  restore: async () => RENEWING,
  ...overrides,
});

async function openMembership({ billing, step, membership = FREE, refreshed = RENEWING }) {
  const { server } = await renderApp({
    url: '/account/membership',
    step,
    services: { billing },
    routes: { 'GET /membership': membership, [REFRESH]: refreshed },
  });
  await passTime(50);
  return server;
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime(50);
}

test.each([
  ['backing out', new BillingError('cancelled'), /You left the checkout/],
  ['a refusal', new BillingError('refused'), /The store refused the payment/],
  ['an outage', new Error('No reply'), /We couldn’t reach the store/],
])('explains a purchase that ends in %s, and allows another', async (_name, error, explanation) => {
  await openMembership({ billing: buildBilling({ purchase: () => Promise.reject(error) }) });
  await press(SUBSCRIBE);
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test('a slow store is waited for, and asked only once', async () => {
  const purchase = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 6000)));
  await openMembership({ billing: buildBilling({ purchase }) });
  await press(SUBSCRIBE);
  await passTime(5000);
  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
  await press(SUBSCRIBE);

  await passTime(1000);
  expect(screen.getByText('You’re a paid member')).toBeOnTheScreen();
  expect(purchase.mock.calls).toEqual([['one_month']]);
});

test.each([
  ['has not heard of', FREE],
  ['cannot check', refuse(503, 'unavailable', 'Not now.')],
])(
  'a payment that the server %s unlocks nothing until it is restored',
  async (_name, refreshed) => {
    const server = await openMembership({ billing: buildBilling(), refreshed });
    await press(SUBSCRIBE);
    expect(screen.getByText(/we couldn’t confirm it yet/)).toBeOnTheScreen();
    expect(screen.getByText('You’re on the free tier')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SUBSCRIBE })).toBeNull();

    server.routes[REFRESH] = RENEWING;
    await press('Restore purchase');
    expect(screen.getByText('You’re a paid member')).toBeOnTheScreen();
  },
);

test('says so when there is nothing to restore', async () => {
  await openMembership({ billing: buildBilling(), refreshed: FREE });
  await press('Restore purchase');
  expect(screen.getByText(/no current membership/)).toBeOnTheScreen();
});

test.each([
  ['the app', {}],
  ['the server', { billing: buildBilling(), membership: { ...FREE, purchasesOpen: false } }],
])('sells nothing when %s has no billing', async (_name, options) => {
  await openMembership(options);
  expect(screen.getByText('Purchases are not open yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
});

test('a granted period has no plan and no renewal', async () => {
  await openMembership({ membership: GIFT });
  expect(screen.getByText(/A gift from Sumire until/)).toBeOnTheScreen();
  expect(screen.queryByText('Renewal is cancelled separately')).toBeNull();
});

test.each(['left', 'suspended', 'expelled'])(
  'an account marked %s is reminded to cancel',
  async (step) => {
    await openMembership({ step, membership: RENEWING });
    expect(screen.getByText('Remember to cancel your renewal')).toBeOnTheScreen();
  },
);
