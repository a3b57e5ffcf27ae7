import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import { createTestApp } from '@/test';

import type { PassStatus } from './coverage';
import { PassesScreen } from './PassesScreen';
import { PurchaseRecovery } from './PurchaseRecovery';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

const NO_PASSES: PassStatus = { latestPass: null, unusedDayPassCount: 0 };

function createStatus(type: 'annual' | 'day', hoursLeft: number): PassStatus {
  const expiresAt = addHours(Date.now(), hoursLeft).toISOString();
  return {
    latestPass: { type, activatedAt: '2020-01-01T00:00:00Z', expiresAt },
    unusedDayPassCount: 0,
  };
}

function PassApp({ visit }: { visit: number }) {
  return (
    <>
      <PurchaseRecovery />
      <PassesScreen key={visit} />
    </>
  );
}

async function createPassApp(initialStatus = NO_PASSES) {
  const app = await createTestApp();
  const { billing, watchTransport } = app.services;
  let status = initialStatus;
  app.server.route('post', '/passes/verify', () => (status = { ...status, unusedDayPassCount: 1 }));
  app.server.route('get', '/passes', () => status);
  watchTransport.setStatus('connected');
  return {
    ...app,
    billing,
    countUnfinished: () => billing.store.getState().unfinishedPurchases.length,
    countSubmissions: () =>
      app.server.requests.filter(({ url }) => url === '/passes/verify').length,
    renderScreen: () => app.render(<PassApp visit={1} />),
  };
}

function reopenScreen(): void {
  screen.rerender(<PassApp visit={2} />);
}

async function buyDayPass() {
  await userEvent.press(await screen.findByRole('radio', { name: /1-day pass, ₩3,300/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Buy 1 day · ₩3,300' }));
}

test('a purchase is finished once the server has added the pass', async () => {
  const app = await createPassApp();
  app.renderScreen();

  await buyDayPass();

  expect(await screen.findByText('Watch pass added')).toBeVisible();
  expect(screen.getByText('1 unused 1-day pass')).toBeVisible();
  expect(app.countUnfinished()).toBe(0);
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store declined the payment'],
  ['pending', 'Waiting for payment'],
  ['unavailable', 'Can’t reach the store'],
] as const)(
  'the store’s answer "%s" is shown and submits no receipt',
  async (storeAnswer, title) => {
    const app = await createPassApp();
    app.renderScreen();
    await screen.findByText('₩3,300');
    app.billing.store.setState({ storeAnswer });

    await buyDayPass();

    expect(await screen.findByText(title)).toBeVisible();
    expect(app.countSubmissions()).toBe(0);
  },
);

test('a pending purchase becomes a pass when the store approves it', async () => {
  const app = await createPassApp();
  app.billing.store.setState({ storeAnswer: 'pending' });
  app.renderScreen();
  await buyDayPass();
  await screen.findByText('Waiting for payment');

  act(() => app.billing.approvePendingPurchases());

  expect(await screen.findByText('1 unused 1-day pass')).toBeVisible();
  expect(screen.queryByText('Waiting for payment')).toBeNull();
});

test('a purchase that the server did not receive is delivered on reconnection', async () => {
  const app = await createPassApp();
  app.renderScreen();
  await screen.findByText('No active pass');
  act(() => app.setOnline(false));
  await buyDayPass();
  await screen.findByText('Paid. Your pass is on its way');
  expect(app.countUnfinished()).toBe(1);

  act(() => app.setOnline(true));

  expect(await screen.findByText('1 unused 1-day pass')).toBeVisible();
  await waitFor(() => expect(app.countUnfinished()).toBe(0));
});

describe('while a paid purchase awaits delivery', () => {
  const getBuyButton = () => screen.getByRole('button', { name: /^Buy/ });
  let app: Awaited<ReturnType<typeof createPassApp>>;

  async function waitForDelayNotice(): Promise<void> {
    await screen.findByText('Paid. Your pass is on its way');
    await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  }

  beforeEach(async () => {
    app = await createPassApp();
    app.server.fail('post', '/passes/verify', 503, 'unavailable');
  });

  test('Buy is disabled', async () => {
    app.renderScreen();

    await buyDayPass();

    await waitForDelayNotice();
    expect(getBuyButton()).toBeDisabled();
  });

  test('Buy is still disabled when the screen is reopened', async () => {
    app.renderScreen();
    await buyDayPass();
    await waitForDelayNotice();

    reopenScreen();

    await waitForDelayNotice();
    expect(getBuyButton()).toBeDisabled();
  });

  test('Buy is disabled after a launch', async () => {
    await app.billing.purchase('watch_pass_day', 'account');

    app.renderScreen();

    await waitForDelayNotice();
    expect(getBuyButton()).toBeDisabled();
  });

  test('a restore that delivers it enables Buy', async () => {
    app.renderScreen();
    await buyDayPass();
    await waitForDelayNotice();
    app.server.route('post', '/passes/verify', () => NO_PASSES);

    await userEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));

    await waitFor(() => expect(getBuyButton()).toBeEnabled());
  });
});

test('Buy is disabled when the screen is reopened during a payment', async () => {
  const app = await createPassApp();
  jest.spyOn(app.billing, 'purchase').mockReturnValue(new Promise(() => {}));
  app.renderScreen();
  await buyDayPass();

  reopenScreen();

  expect(await screen.findByRole('button', { name: /^Buy/ })).toBeDisabled();
});

test.each([
  ['receipt_invalid', 1],
  ['purchase_other_account', 1],
  ['receipt_used', 0],
  ['purchase_refunded', 0],
])('after the server’s refusal %s, %i purchases stay unfinished', async (code, expectedCount) => {
  const app = await createPassApp();
  app.server.fail('post', '/passes/verify', 409, code);
  app.renderScreen();

  await buyDayPass();

  expect(await screen.findByText('No pass was added')).toBeVisible();
  expect(app.countUnfinished()).toBe(expectedCount);
});

test.each(['notPaired', 'unsupported'] as const)(
  'with the watch status %s, payment waits for a confirmation',
  async (status) => {
    const app = await createPassApp();
    app.services.watchTransport.setStatus(status);
    const purchase = jest.spyOn(app.billing, 'purchase');
    app.renderScreen();

    await buyDayPass();
    expect(purchase).not.toHaveBeenCalled();

    await userEvent.press(screen.getByRole('button', { name: 'Buy anyway' }));
    expect(await screen.findByText('Watch pass added')).toBeVisible();
  },
);

test.each([
  [NO_PASSES, 'Nothing to restore'],
  [createStatus('annual', 100), 'Passes restored'],
])('restore reports the account’s passes (%#)', async (status, expectedTitle) => {
  (await createPassApp(status)).renderScreen();

  await userEvent.press(await screen.findByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('an active day pass shows its hours and minutes', async () => {
  (await createPassApp(createStatus('day', 5.5))).renderScreen();

  expect(await screen.findByText('5 h 30 min left')).toBeVisible();
  // The watch status is still loading, and would arrive outside `act`.
  screen.unmount();
});

test('no pass is sold while an annual pass is active', async () => {
  (await createPassApp(createStatus('annual', 24 * 30))).renderScreen();

  expect(await screen.findByText('30 days left')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('an expired pass shows when it ended', async () => {
  (await createPassApp(createStatus('annual', -1))).renderScreen();

  expect(await screen.findByText(/^Your last pass ended/)).toBeVisible();
  // The watch status is still loading, and would arrive outside `act`.
  screen.unmount();
});
