import { purchase } from '@/lib/adapters/purchase';
import { PurchaseError } from '@/lib/services/purchase';
import { StoreBilling } from '@/modules/store-billing';

jest.mock('@/modules/store-billing', () => ({
  StoreBilling: { getOwnership: jest.fn(), purchaseProduct: jest.fn(), restoreProduct: jest.fn() },
}));

const NATIVE_ERROR_CODES = [
  'ERR_STORE_OFFLINE',
  'ERR_STORE_REQUEST',
  'ERR_UNVERIFIED_TRANSACTION',
  'ERR_MISSING_ACTIVITY',
];

function createNativeError(code) {
  return Object.assign(new Error(`Native call failed with ${code}`), { code });
}

afterEach(() => {
  Object.values(StoreBilling).forEach((nativeMethod) => nativeMethod.mockReset());
  jest.useRealTimers();
});

describe.each([
  ['getEntitlement', 'getOwnership'],
  ['purchaseUnlock', 'purchaseProduct'],
  ['restore', 'restoreProduct'],
])('%s', (method, nativeMethod) => {
  test(`passes the product id to ${nativeMethod}`, async () => {
    StoreBilling[nativeMethod].mockResolvedValue('owned');
    await purchase[method]();
    expect(StoreBilling[nativeMethod]).toHaveBeenCalledWith('com.lownine.app.stats');
  });

  test('resolves as active for the status owned', async () => {
    StoreBilling[nativeMethod].mockResolvedValue('owned');
    await expect(purchase[method]()).resolves.toMatchObject({ active: true });
  });

  test('rejects as pending for the status pending', async () => {
    StoreBilling[nativeMethod].mockResolvedValue('pending');
    await expect(purchase[method]()).rejects.toMatchObject({ code: 'pending' });
  });

  test.each(NATIVE_ERROR_CODES)('rejects as unreachable for %s', async (code) => {
    const cause = createNativeError(code);
    StoreBilling[nativeMethod].mockRejectedValue(cause);
    const request = purchase[method]();
    await expect(request).rejects.toBeInstanceOf(PurchaseError);
    await expect(request).rejects.toMatchObject({ code: 'unreachable', cause });
  });
});

test('getEntitlement resolves as inactive, with the time of the check, for notOwned', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T20:00:00Z') });
  StoreBilling.getOwnership.mockResolvedValue('notOwned');
  await expect(purchase.getEntitlement()).resolves.toEqual({
    active: false,
    checkedAt: '2027-01-09T20:00:00.000Z',
  });
});

test('restore resolves as inactive for the status notOwned', async () => {
  StoreBilling.restoreProduct.mockResolvedValue('notOwned');
  await expect(purchase.restore()).resolves.toEqual({ active: false });
});

test('restore rejects as cancelled when the user closes the sign-in sheet', async () => {
  StoreBilling.restoreProduct.mockResolvedValue('cancelled');
  await expect(purchase.restore()).rejects.toMatchObject({ code: 'cancelled' });
});

test('purchaseUnlock rejects as cancelled when the user closes the purchase sheet', async () => {
  StoreBilling.purchaseProduct.mockResolvedValue('cancelled');
  await expect(purchase.purchaseUnlock()).rejects.toMatchObject({ code: 'cancelled' });
});

describe.each(['alreadyOwned', 'refused'])('purchaseUnlock after the status %s', (status) => {
  beforeEach(() => {
    StoreBilling.purchaseProduct.mockResolvedValue(status);
  });

  test('resolves as active when the ownership check finds the product', async () => {
    StoreBilling.getOwnership.mockResolvedValue('owned');
    await expect(purchase.purchaseUnlock()).resolves.toEqual({ active: true });
  });

  test('resolves as inactive when the ownership check finds no product', async () => {
    StoreBilling.getOwnership.mockResolvedValue('notOwned');
    await expect(purchase.purchaseUnlock()).resolves.toEqual({ active: false });
  });

  test('rejects as unreachable when the ownership check fails', async () => {
    StoreBilling.getOwnership.mockRejectedValue(createNativeError('ERR_STORE_OFFLINE'));
    await expect(purchase.purchaseUnlock()).rejects.toMatchObject({ code: 'unreachable' });
  });
});
