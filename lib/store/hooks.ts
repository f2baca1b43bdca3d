import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import {
  createLabelLookup,
  createSeatLabelLookup,
  type LabelLookup,
} from '@/lib/rules/playerLabels';
import { countGamesPlayed, sortByGamesPlayed } from '@/lib/rules/players';
import type { Game, Player } from '@/lib/rules/types';
import { useServices } from '@/lib/services/ServicesContext';
import type { Statistics } from '@/lib/stats/statistics';

import type { AppStore } from './createAppStore';
import type { AppState } from './state';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('useAppStore requires an AppStoreContext provider');
  return appStore;
}

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore().store, selectValue);
}

export function useActions(): AppStore['actions'] {
  return useAppStore().actions;
}

export function useSeatLabels(game: Game): LabelLookup {
  const players = useAppState((state) => state.players);
  return useMemo(() => createSeatLabelLookup(game, players), [game, players]);
}

export function usePlayerLabels(): LabelLookup {
  const players = useAppState((state) => state.players);
  return useMemo(() => createLabelLookup(players), [players]);
}

/** The saved players who are not archived, the most frequent first. */
export function useRegularPlayers(): Player[] {
  const players = useAppState((state) => state.players);
  const endedGames = useAppState((state) => state.endedGames);
  return useMemo(() => {
    const unarchivedPlayers = players.filter((player) => !player.archived);
    return sortByGamesPlayed(unarchivedPlayers, countGamesPlayed(endedGames));
  }, [players, endedGames]);
}

export function useStatistics(): Statistics {
  const { selectStatistics } = useAppStore();
  const endedGames = useAppState((state) => state.endedGames);
  return useMemo(() => selectStatistics(endedGames), [selectStatistics, endedGames]);
}

/** The time, read again when the app returns to the foreground, so that "Today" stays true. */
export function useCurrentTime(): number {
  useAppState((state) => state.isForeground);
  return useServices().clock.getTime();
}
