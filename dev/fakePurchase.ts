import { PurchaseError, type PurchaseService } from '@/lib/services/purchase';

export const FAKE_PURCHASE_MODES = [
  'normal',
  'slow',
  'unreachable',
  'refuses',
  'cancelled',
  'pending',
] as const;

export interface FakePurchaseState {
  mode: (typeof FAKE_PURCHASE_MODES)[number];
  /** Whether the store account has bought the unlock. */
  isOwned: boolean;
  /** The delay of every call in the "slow" mode. */
  delayMs: number;
}

export interface FakePurchaseService extends PurchaseService {
  /** Mutable, so that a test can flip a switch between calls. */
  readonly state: FakePurchaseState;
}

export function createFakePurchaseService(
  initialState: Partial<FakePurchaseState> = {},
): FakePurchaseService {
  const state: FakePurchaseState = {
    mode: 'normal',
    isOwned: false,
    delayMs: 15_000,
    ...initialState,
  };

  async function connectToStore(): Promise<void> {
    if (state.mode === 'unreachable') throw new PurchaseError('unreachable');
    if (state.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, state.delayMs));
  }

  return {
    state,
    getEntitlement: async () => {
      await connectToStore();
      return { active: state.isOwned, checkedAt: new Date().toISOString() };
    },
    purchaseUnlock: async () => {
      await connectToStore();
      if (state.mode === 'cancelled' || state.mode === 'pending')
        throw new PurchaseError(state.mode);
      if (state.mode === 'refuses') return { active: false };
      state.isOwned = true;
      return { active: true };
    },
    restore: async () => {
      await connectToStore();
      if (state.mode === 'cancelled') throw new PurchaseError('cancelled');
      return { active: state.isOwned };
    },
  };
}
