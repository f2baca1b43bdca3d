import { assertValidName, normalizeName } from '@/lib/rules/playerName';
import {
  countGamesPlayed,
  createPlayer,
  findPlayerByName,
  getOtherNames,
  upsertPlayers,
} from '@/lib/rules/players';
import type { Player } from '@/lib/rules/types';

import { savePlayers, saveRecord } from './persistence';
import { getAllGames } from './selectors';
import type { ActionContext } from './state';

export function createPlayerActions(context: ActionContext) {
  const { store, services } = context;

  /** The saved player called `name`, or a new one who is not stored until seated in a game. */
  function resolvePlayer(name: string): Player {
    const { players, setupPlayers } = store.getState();
    const savedPlayer = findPlayerByName(players, name);
    if (savedPlayer) return savedPlayer;
    const fields = { id: services.random.createId(), name, createdAt: services.clock.getTime() };
    return createPlayer(fields, upsertPlayers(players, setupPlayers));
  }

  function renamePlayer(player: Player, name: string): void {
    assertValidName(name, getOtherNames(store.getState().players, player.id));
    savePlayers(context, [{ ...player, name: normalizeName(name) }]);
  }

  function setPlayerArchived(player: Player, archived: boolean): void {
    savePlayers(context, [{ ...player, archived }]);
  }

  function deletePlayer(playerId: string): void {
    const state = store.getState();
    if (countGamesPlayed(getAllGames(state)).has(playerId)) {
      throw new Error(`playerId ${playerId} has a seat in a game and can only be archived`);
    }
    const isOtherPlayer = (player: Player) => player.id !== playerId;
    saveRecord(context, 'players', state.players.filter(isOtherPlayer));
    store.setState({ setupPlayers: state.setupPlayers.filter(isOtherPlayer) });
  }

  return { resolvePlayer, renamePlayer, setPlayerArchived, deletePlayer };
}
