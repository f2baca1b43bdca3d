// Changes that update the state and write through to storage.
import { sortNewestFirst } from '@/lib/rules/game';
import { assertValidName } from '@/lib/rules/playerName';
import { upsertPlayers } from '@/lib/rules/players';
import type { Game, Player } from '@/lib/rules/types';
import type { Settings, SingletonKey, SingletonRecords } from '@/lib/storage/records';

import type { ActionContext, AppState } from './state';

export function saveRecord<Key extends SingletonKey>(
  { store, repository }: ActionContext,
  key: Key,
  data: SingletonRecords[Key],
): void {
  repository.writeRecord(key, data);
  store.setState({ [key]: data });
}

export function saveSettings(context: ActionContext, changes: Partial<Settings>): void {
  saveRecord(context, 'settings', { ...context.store.getState().settings, ...changes });
}

export function savePlayers(context: ActionContext, changedPlayers: readonly Player[]): void {
  if (changedPlayers.length === 0) return;
  saveRecord(context, 'players', upsertPlayers(context.store.getState().players, changedPlayers));
}

/** Stores the new players among `players` and restores the archived ones. */
export function saveSeatedPlayers(context: ActionContext, players: readonly Player[]): void {
  // An invalid name would make the players record and the game unreadable at the next start-up.
  for (const { name } of players) assertValidName(name, []);
  savePlayers(
    context,
    players.map((player) => ({ ...player, archived: false })),
  );
}

function omitGame({ activeGame, endedGames }: AppState, gameId: string) {
  return {
    activeGame: activeGame?.id === gameId ? null : activeGame,
    endedGames: endedGames.filter((game) => game.id !== gameId),
  };
}

export function saveGame({ store, repository }: ActionContext, game: Game): void {
  repository.writeGame(game);
  if (game.endedAt === null) {
    store.setState({ activeGame: game });
    return;
  }
  const { activeGame, endedGames } = omitGame(store.getState(), game.id);
  store.setState({ activeGame, endedGames: sortNewestFirst([game, ...endedGames]) });
}

export function removeGame({ store, repository }: ActionContext, game: Game): void {
  repository.removeGame(game);
  store.setState(omitGame(store.getState(), game.id));
}
