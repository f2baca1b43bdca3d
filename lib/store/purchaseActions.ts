// The one-time unlock. Only an answer from the store changes the cached entitlement.
import { PurchaseError } from '@/lib/services/purchase';

import { saveRecord } from './persistence';
import type { ActionContext, PurchaseOutcome, PurchaseRequest } from './state';

const ENTITLEMENT_TIMEOUT_MS = 10_000;

function getOutcome(request: PurchaseRequest, isActive: boolean): PurchaseOutcome | null {
  if (request === 'restore') return isActive ? 'restored' : 'nothing_to_restore';
  return request === 'purchase' && !isActive ? 'refused' : null;
}

export function createPurchaseActions(context: ActionContext) {
  const { store, services } = context;
  let latestRequestId = 0;

  async function sendRequest(
    request: PurchaseRequest,
    callStore: () => Promise<{ active: boolean; checkedAt?: string }>,
  ): Promise<void> {
    // Only a purchase or restore supersedes a pending request, and only when that is a check.
    const { purchaseRequest: pendingRequest } = store.getState();
    const supersedesCheck = pendingRequest === 'check' && request !== 'check';
    if (pendingRequest !== null && !supersedesCheck) return;

    // The answer to a superseded check must not undo the purchase that followed it.
    const requestId = ++latestRequestId;
    const isLatestRequest = () => requestId === latestRequestId;
    const finishRequest = (purchaseOutcome: PurchaseOutcome | null) => {
      if (isLatestRequest()) store.setState({ purchaseRequest: null, purchaseOutcome });
    };

    store.setState({ purchaseRequest: request, purchaseOutcome: null });
    // A purchase or restore shows the store's own sheet, on which the user can take any time.
    const timeoutId =
      request === 'check'
        ? setTimeout(() => finishRequest('unreachable'), ENTITLEMENT_TIMEOUT_MS)
        : undefined;
    try {
      const { active, checkedAt = new Date(services.clock.getTime()).toISOString() } =
        await callStore();
      const outcome = getOutcome(request, active);
      if (isLatestRequest() && outcome !== 'refused') {
        saveRecord(context, 'purchase', { entitlementActive: active, checkedAt });
      }
      finishRequest(outcome);
    } catch (error) {
      finishRequest(error instanceof PurchaseError ? error.code : 'unreachable');
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    checkEntitlement: () => sendRequest('check', services.purchase.getEntitlement),
    purchaseUnlock: () => sendRequest('purchase', services.purchase.purchaseUnlock),
    restorePurchase: () => sendRequest('restore', services.purchase.restore),
  };
}
