// Maps the store-billing module to PurchaseService. `active: false` clears a cached unlock, so it
// comes only from `notOwned`, the status of a successful ownership check.
import { PurchaseError, type PurchaseService } from '@/lib/services/purchase';
import { type BillingStatus, StoreBilling } from '@/modules/store-billing';

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
const UNLOCK_PRODUCT_ID = 'com.lownine.app.stats';

async function resolveEntitlement(request: Promise<BillingStatus>): Promise<{ active: boolean }> {
  const status = await request.catch((cause: unknown) => {
    throw new PurchaseError('unreachable', { cause });
  });

  switch (status) {
    case 'owned':
      return { active: true };
    case 'notOwned':
      return { active: false };
    case 'pending':
    case 'cancelled':
      throw new PurchaseError(status);
    case 'alreadyOwned':
    case 'refused':
      // A purchase that did not go through proves nothing about ownership.
      return resolveEntitlement(StoreBilling.getOwnership(UNLOCK_PRODUCT_ID));
  }
}

export const purchase: PurchaseService = {
  async getEntitlement() {
    const { active } = await resolveEntitlement(StoreBilling.getOwnership(UNLOCK_PRODUCT_ID));
    return { active, checkedAt: new Date().toISOString() };
  },
  purchaseUnlock: () => resolveEntitlement(StoreBilling.purchaseProduct(UNLOCK_PRODUCT_ID)),
  restore: () => resolveEntitlement(StoreBilling.restoreProduct(UNLOCK_PRODUCT_ID)),
};
