// Two games are the same when they share an id, either their own or the one they were imported from.
import type { Game } from '@/lib/rules/types';

function getKnownIds(game: Game): string[] {
  return game.importedFrom === null ? [game.id] : [game.id, game.importedFrom];
}

export function findDuplicateGame(
  incomingGame: Game,
  localGames: readonly Game[],
): Game | undefined {
  const incomingIds = getKnownIds(incomingGame);
  return localGames.find((game) => getKnownIds(game).some((id) => incomingIds.includes(id)));
}

/** Drops the games that duplicate a local game or an earlier incoming one. */
export function filterNewGames(
  incomingGames: readonly Game[],
  localGames: readonly Game[],
): Game[] {
  const seenIds = new Set(localGames.flatMap(getKnownIds));
  const newGames: Game[] = [];
  for (const game of incomingGames) {
    const knownIds = getKnownIds(game);
    if (knownIds.some((id) => seenIds.has(id))) continue;
    for (const id of knownIds) seenIds.add(id);
    newGames.push(game);
  }
  return newGames;
}
