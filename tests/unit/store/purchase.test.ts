import { createFakePurchaseService } from '@/dev/fakePurchase';
import { isUnlocked } from '@/lib/store/selectors';
import { flushPromises, launchStore, launchStoreWithData } from '@/tests/support/testStore';

const CACHED_ENTITLEMENT = { entitlementActive: true, checkedAt: '2026-03-01T00:00:00.000Z' };

function launchWithPurchaseState(fakeState, isCached = false) {
  const data = isCached ? { purchase: CACHED_ENTITLEMENT } : {};
  return launchStoreWithData(data, { purchase: createFakePurchaseService(fakeState) });
}

function getPurchaseStatus(app) {
  const state = app.getState();
  return {
    request: state.purchaseRequest,
    outcome: state.purchaseOutcome,
    isUnlocked: isUnlocked(state),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['without', false],
  ['with', true],
])('%s a cached entitlement', (_, isCached) => {
  test.each`
    action                | mode             | isOwned  | outcome                 | isUnlocked
    ${'checkEntitlement'} | ${'normal'}      | ${true}  | ${null}                 | ${true}
    ${'checkEntitlement'} | ${'normal'}      | ${false} | ${null}                 | ${false}
    ${'checkEntitlement'} | ${'slow'}        | ${true}  | ${null}                 | ${true}
    ${'checkEntitlement'} | ${'unreachable'} | ${true}  | ${'unreachable'}        | ${isCached}
    ${'purchaseUnlock'}   | ${'normal'}      | ${false} | ${null}                 | ${true}
    ${'purchaseUnlock'}   | ${'slow'}        | ${false} | ${null}                 | ${true}
    ${'purchaseUnlock'}   | ${'unreachable'} | ${false} | ${'unreachable'}        | ${isCached}
    ${'purchaseUnlock'}   | ${'refuses'}     | ${false} | ${'refused'}            | ${isCached}
    ${'purchaseUnlock'}   | ${'cancelled'}   | ${false} | ${'cancelled'}          | ${isCached}
    ${'purchaseUnlock'}   | ${'pending'}     | ${false} | ${'pending'}            | ${isCached}
    ${'restorePurchase'}  | ${'normal'}      | ${true}  | ${'restored'}           | ${true}
    ${'restorePurchase'}  | ${'normal'}      | ${false} | ${'nothing_to_restore'} | ${false}
    ${'restorePurchase'}  | ${'slow'}        | ${true}  | ${'restored'}           | ${true}
    ${'restorePurchase'}  | ${'unreachable'} | ${true}  | ${'unreachable'}        | ${isCached}
    ${'restorePurchase'}  | ${'cancelled'}   | ${true}  | ${'cancelled'}          | ${isCached}
  `(
    '$action in mode $mode with isOwned $isOwned gives outcome $outcome and isUnlocked $isUnlocked',
    async ({ action, mode, isOwned, ...expectedStatus }) => {
      const app = await launchWithPurchaseState({ mode, isOwned }, isCached);
      await Promise.all([app.actions[action](), jest.runAllTimersAsync()]);
      expect(getPurchaseStatus(app)).toEqual({ request: null, ...expectedStatus });
    },
  );

  test('a slow check times out after 10 s and keeps the entitlement', async () => {
    const app = await launchWithPurchaseState({ mode: 'slow', delayMs: 60_000 }, isCached);
    void app.actions.checkEntitlement();
    await jest.advanceTimersByTimeAsync(9999);
    expect(getPurchaseStatus(app)).toEqual({
      request: 'check',
      outcome: null,
      isUnlocked: isCached,
    });
    await jest.advanceTimersByTimeAsync(1);
    expect(getPurchaseStatus(app)).toEqual({
      request: null,
      outcome: 'unreachable',
      isUnlocked: isCached,
    });
  });

  test('an unknown error counts as unreachable', async () => {
    const app = await launchWithPurchaseState({}, isCached);
    jest.spyOn(app.purchase, 'getEntitlement').mockRejectedValue(new Error('native failure'));
    await app.actions.checkEntitlement();
    expect(getPurchaseStatus(app)).toMatchObject({ outcome: 'unreachable', isUnlocked: isCached });
  });
});

test.each([
  ['purchaseUnlock', 'purchase'],
  ['restorePurchase', 'restore'],
])('%s has no timeout', async (action, request) => {
  const app = await launchWithPurchaseState({ mode: 'slow', delayMs: 600_000 });
  void app.actions[action]();
  await jest.advanceTimersByTimeAsync(599_000);
  expect(getPurchaseStatus(app)).toMatchObject({ request, outcome: null });
});

test('a purchase is still unlocked after a restart, before any check', async () => {
  const app = await launchWithPurchaseState({});
  await app.actions.purchaseUnlock();
  await flushPromises();
  expect(getPurchaseStatus(await launchStore(app.services)).isUnlocked).toBe(true);
});

test('the late answer to a check does not undo the purchase that followed it', async () => {
  const app = await launchWithPurchaseState({});
  const staleAnswer = { active: false, checkedAt: CACHED_ENTITLEMENT.checkedAt };
  jest
    .spyOn(app.purchase, 'getEntitlement')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000, staleAnswer)));
  void app.actions.checkEntitlement();
  await app.actions.purchaseUnlock();
  await jest.runAllTimersAsync();
  expect(getPurchaseStatus(app).isUnlocked).toBe(true);
});

test.each(['checkEntitlement', 'purchaseUnlock', 'restorePurchase'])(
  'a purchase unlocks although %s was called while it was pending',
  async (action) => {
    const app = await launchWithPurchaseState({ mode: 'slow' });
    void app.actions.purchaseUnlock();
    app.purchase.state.mode = 'unreachable';
    await app.actions[action]();
    await jest.runAllTimersAsync();
    expect(getPurchaseStatus(app)).toEqual({ request: null, outcome: null, isUnlocked: true });
  },
);
