import { createStore } from 'zustand/vanilla';

import type { Services } from '@/lib/services/types';
import type { Settings } from '@/lib/storage/records';
import { createRepository } from '@/lib/storage/repository';

import { createGameActions } from './gameActions';
import { createLifecycleActions } from './lifecycleActions';
import { startLiveActivitySync } from './liveActivitySync';
import { saveSettings } from './persistence';
import { createPlayerActions } from './playerActions';
import { createPurchaseActions } from './purchaseActions';
import { INITIAL_STATE, type ActionContext, type Notice } from './state';
import { createStatisticsSelector } from './statisticsSelector';
import { createTransferActions } from './transferActions';

export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(services: Services) {
  const store = createStore(() => INITIAL_STATE);
  const repository = createRepository(services, (hasFailedWrite) => {
    if (hasFailedWrite !== store.getState().hasFailedWrite) store.setState({ hasFailedWrite });
  });
  const context: ActionContext = { store, repository, services };
  startLiveActivitySync(context);

  const actions = {
    ...createLifecycleActions(context),
    ...createGameActions(context),
    ...createPlayerActions(context),
    ...createTransferActions(context),
    ...createPurchaseActions(context),
    retryWrites: repository.flushWrites,
    updateSettings: (changes: Partial<Settings>) => saveSettings(context, changes),
    dismissNotice: (notice: Notice) =>
      store.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) })),
  };
  return { store, actions, selectStatistics: createStatisticsSelector() };
}
