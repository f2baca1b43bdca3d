import type { Game } from '@/lib/rules/types';
import { getGameKey, serializeRecord, type SingletonRecords } from '@/lib/storage/records';

export interface SampleData extends Partial<SingletonRecords> {
  games?: readonly Game[];
}

/** Serializes `data` as the app would have stored it. */
export function createStorageEntries({ games = [], ...records }: SampleData): [string, string][] {
  const activeGame = games.find((game) => game.endedAt === null);
  const singletons = activeGame ? { activeGameKey: getGameKey(activeGame), ...records } : records;
  return [
    ...Object.entries(singletons).map(([key, data]): [string, string] => [
      key,
      serializeRecord(data),
    ]),
    ...games.map((game): [string, string] => [getGameKey(game), serializeRecord(game)]),
  ];
}
