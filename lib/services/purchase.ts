export type PurchaseErrorCode = 'unreachable' | 'cancelled' | 'pending';

export class PurchaseError extends Error {
  readonly code: PurchaseErrorCode;

  constructor(code: PurchaseErrorCode, options?: ErrorOptions) {
    super(`Store request failed with code "${code}"`, options);
    this.name = 'PurchaseError';
    this.code = code;
  }
}

/** The one-time unlock. Every method rejects with a `PurchaseError`. */
export interface PurchaseService {
  getEntitlement: () => Promise<{ active: boolean; checkedAt: string }>;
  purchaseUnlock: () => Promise<{ active: boolean }>;
  restore: () => Promise<{ active: boolean }>;
}
