// Maps the players of incoming games, from a link or a backup, to the players on this phone.
import {
  assignUniqueNames,
  countGamesPlayed,
  findPlayerById,
  findPlayerByName,
} from '@/lib/rules/players';
import type { Game, Player } from '@/lib/rules/types';

/** Games together with the players that their seats name. */
export interface GameCollection {
  readonly players: readonly Player[];
  readonly games: readonly Game[];
}

/** Local player ids by incoming player id. An incoming player who is absent is new. */
export type PlayerMatches = ReadonlyMap<string, string>;

/** Matches by id, then by name. No local player is matched twice. */
export function matchPlayers(
  incomingPlayers: readonly Player[],
  localPlayers: readonly Player[],
): PlayerMatches {
  const matches = new Map<string, string>();
  let unmatchedPlayers = localPlayers.filter(({ id }) => !findPlayerById(incomingPlayers, id));
  for (const { id, name } of incomingPlayers) {
    const localPlayer =
      findPlayerById(localPlayers, id) ?? findPlayerByName(unmatchedPlayers, name);
    if (!localPlayer) continue;
    matches.set(id, localPlayer.id);
    unmatchedPlayers = unmatchedPlayers.filter((player) => player !== localPlayer);
  }
  return matches;
}

/** Matches `incomingId` to `localId`, or to nobody. Whoever had that match becomes new. */
export function setPlayerMatch(
  matches: PlayerMatches,
  incomingId: string,
  localId: string | null,
): PlayerMatches {
  const otherMatches = [...matches].filter(
    ([key, value]) => key !== incomingId && value !== localId,
  );
  return new Map(localId === null ? otherMatches : [...otherMatches, [incomingId, localId]]);
}

function replacePlayerIds(game: Game, localIds: PlayerMatches): Game {
  const getLocalId = (playerId: string) => localIds.get(playerId) ?? playerId;
  return {
    ...game,
    seats: game.seats.map((seat) => ({ ...seat, playerId: getLocalId(seat.playerId) })),
    dealerIdByHole: Object.fromEntries(
      Object.entries(game.dealerIdByHole).map(([holeKey, dealerId]) => [
        holeKey,
        getLocalId(dealerId),
      ]),
    ),
    playoffPlayerIds: game.playoffPlayerIds.map(getLocalId),
    winnerIds: game.winnerIds.map(getLocalId),
  };
}

/** The players to create, with unused ids and names, and the games with local player ids. */
export function applyPlayerMatches(
  incoming: GameCollection,
  matches: PlayerMatches,
  localPlayers: readonly Player[],
  createId: () => string,
): GameCollection {
  const localIds = new Map(matches);
  const gameCounts = countGamesPlayed(incoming.games);
  const newPlayers: Player[] = [];
  for (const player of incoming.players) {
    if (localIds.has(player.id)) continue;
    const isIdTaken = findPlayerById(localPlayers, player.id) !== undefined;
    // A second record of a saved player is needed only to hold seats.
    if (isIdTaken && !gameCounts.has(player.id)) continue;
    const id = isIdTaken ? createId() : player.id;
    newPlayers.push({ ...player, id });
    localIds.set(player.id, id);
  }
  return {
    players: assignUniqueNames(newPlayers, localPlayers),
    games: incoming.games.map((game) => replacePlayerIds(game, localIds)),
  };
}
