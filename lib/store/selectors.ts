import { isEntryChanged } from '@/lib/rules/handDraft';
import { findPlayerById, findPlayerByName, upsertPlayers } from '@/lib/rules/players';
import { getEntry } from '@/lib/rules/seats';
import type { EntryAddress, Game, Player, Seat } from '@/lib/rules/types';

import type { AppState } from './state';

export function findGame(state: AppState, gameId: string): Game | undefined {
  if (state.activeGame?.id === gameId) return state.activeGame;
  return state.endedGames.find((game) => game.id === gameId);
}

export function getGame(state: AppState, gameId: string): Game {
  const game = findGame(state, gameId);
  if (!game) throw new Error(`gameId ${gameId} is not in the store`);
  return game;
}

/** Every game, for the checks that a partial history would answer wrongly. */
export function getAllGames(state: AppState): readonly Game[] {
  if (state.historyStatus !== 'ready') {
    throw new Error(`historyStatus must be "ready", received "${state.historyStatus}"`);
  }
  return state.activeGame ? [state.activeGame, ...state.endedGames] : state.endedGames;
}

/** The chosen seats, as saved players where a rename or an import has since changed or added them. */
export function getSetupPlayers({ setupPlayers, players }: AppState): Player[] {
  const currentPlayers = setupPlayers.map(
    (player) =>
      findPlayerById(players, player.id) ?? findPlayerByName(players, player.name) ?? player,
  );
  return upsertPlayers([], currentPlayers);
}

export function isUnlocked(state: AppState): boolean {
  return state.purchase?.entitlementActive ?? false;
}

export function getDraftKey(gameId: string, { holeNumber, playerId }: EntryAddress): string {
  return `${gameId}:${holeNumber}:${playerId}`;
}

/** The seats whose draft on `holeNumber` differs from their saved entry. */
export function findUnsavedCorrections(state: AppState, game: Game, holeNumber: number): Seat[] {
  return game.seats.filter((seat) => {
    const entry = getEntry(seat, holeNumber);
    const draft = state.handDrafts[getDraftKey(game.id, { playerId: seat.playerId, holeNumber })];
    return entry && draft && isEntryChanged(entry, draft);
  });
}
