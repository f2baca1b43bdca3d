import type { StoreApi } from 'zustand/vanilla';

import type { HandDraft } from '@/lib/rules/handDraft';
import type { Game, Player } from '@/lib/rules/types';
import type { PurchaseErrorCode } from '@/lib/services/purchase';
import type { Services } from '@/lib/services/types';
import { DEFAULT_RECORDS, type SingletonRecords } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export type Notice =
  | { readonly code: 'live_activity_denied' }
  | { readonly code: 'unreadable_records'; readonly keys: readonly string[] };

export type PurchaseRequest = 'check' | 'purchase' | 'restore';
export type PurchaseOutcome = PurchaseErrorCode | 'refused' | 'nothing_to_restore' | 'restored';

export interface AppState extends Readonly<SingletonRecords> {
  readonly startupStatus: LoadStatus;
  readonly historyStatus: LoadStatus;
  /** The one game without `endedAt`. */
  readonly activeGame: Game | null;
  /** Newest first. Complete only when `historyStatus` is "ready". */
  readonly endedGames: readonly Game[];
  readonly hasFailedWrite: boolean;
  readonly isForeground: boolean;
  readonly notices: readonly Notice[];
  /** The seats chosen for the next game. New players among them are not stored until it starts. */
  readonly setupPlayers: readonly Player[];
  /** Unsaved hands by `getDraftKey`. */
  readonly handDrafts: Readonly<Record<string, HandDraft>>;
  readonly purchaseRequest: PurchaseRequest | null;
  readonly purchaseOutcome: PurchaseOutcome | null;
}

export const INITIAL_STATE: AppState = {
  ...DEFAULT_RECORDS,
  startupStatus: 'loading',
  historyStatus: 'loading',
  activeGame: null,
  endedGames: [],
  hasFailedWrite: false,
  isForeground: true,
  notices: [],
  setupPlayers: [],
  handDrafts: {},
  purchaseRequest: null,
  purchaseOutcome: null,
};

/** What every group of actions works with. */
export interface ActionContext {
  readonly store: StoreApi<AppState>;
  readonly repository: Repository;
  readonly services: Services;
}
