// The list of saved players.
import { countOccurrences } from './collections';
import { createUniqueName, getNameKey, normalizeName } from './playerName';
import { getPlayerIds } from './seats';
import type { Game, Player } from './types';

export const COLOR_INDEXES: readonly number[] = [0, 1, 2, 3, 4, 5];

/** Creates a player with the colour that the fewest of `existingPlayers` have. */
export function createPlayer(
  { id, name, createdAt }: Pick<Player, 'id' | 'name' | 'createdAt'>,
  existingPlayers: readonly Player[],
): Player {
  const usageCounts = COLOR_INDEXES.map(
    (colorIndex) => existingPlayers.filter((player) => player.colorIndex === colorIndex).length,
  );
  const colorIndex = usageCounts.indexOf(Math.min(...usageCounts));
  return { id, name: normalizeName(name), createdAt, archived: false, colorIndex };
}

export function findPlayerById(players: readonly Player[], playerId: string): Player | undefined {
  return players.find((player) => player.id === playerId);
}

export function findPlayerByName(players: readonly Player[], name: string): Player | undefined {
  const nameKey = getNameKey(name);
  return players.find((player) => getNameKey(player.name) === nameKey);
}

/** The names that `playerId` cannot take. */
export function getOtherNames(players: readonly Player[], playerId: string): string[] {
  return players.filter(({ id }) => id !== playerId).map(({ name }) => name);
}

/** Replaces the players that have the id of one of `changedPlayers`, and appends the others. */
export function upsertPlayers(
  players: readonly Player[],
  changedPlayers: readonly Player[],
): Player[] {
  const playerById = new Map([...players, ...changedPlayers].map((player) => [player.id, player]));
  return [...playerById.values()];
}

/** Rebuilds, from their seats, the players of `games` who are missing from `players`. */
export function rebuildMissingPlayers(
  players: readonly Player[],
  games: readonly Game[],
): Player[] {
  const knownIds = new Set(players.map((player) => player.id));
  const rebuiltPlayers: Player[] = [];
  for (const { seats, createdAt } of games) {
    for (const { playerId: id, playerName: name } of seats) {
      if (knownIds.has(id)) continue;
      knownIds.add(id);
      rebuiltPlayers.push(createPlayer({ id, name, createdAt }, [...players, ...rebuiltPlayers]));
    }
  }
  return rebuiltPlayers;
}

/** Numbers each name in `newPlayers` that an existing or earlier player has: "Ann 2". */
export function assignUniqueNames(
  newPlayers: readonly Player[],
  existingPlayers: readonly Player[],
): Player[] {
  const takenNames = existingPlayers.map((player) => player.name);
  return newPlayers.map((player) => {
    const name = createUniqueName(player.name, takenNames);
    takenNames.push(name);
    return { ...player, name };
  });
}

/** The number of `games` by player id. A player with no seat in any is absent. */
export function countGamesPlayed(games: readonly Game[]): ReadonlyMap<string, number> {
  return countOccurrences(games.flatMap((game) => getPlayerIds(game.seats)));
}

export function sortByGamesPlayed(
  players: readonly Player[],
  gameCountByPlayerId: ReadonlyMap<string, number>,
): Player[] {
  const getGameCount = (player: Player) => gameCountByPlayerId.get(player.id) ?? 0;
  return [...players].sort((first, second) => getGameCount(second) - getGameCount(first));
}
