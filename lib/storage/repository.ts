// Reads and writes the records. An unreadable record is skipped, and its text is never lost.
import type { Game } from '@/lib/rules/types';
import type { Services } from '@/lib/services/types';

import {
  DEFAULT_RECORDS,
  getGameKey,
  isGameKey,
  parseGameRecord,
  parseSingletonRecord,
  serializeRecord,
  type SingletonKey,
  type SingletonRecords,
} from './records';
import { createWriteQueue } from './writeQueue';

export type Repository = ReturnType<typeof createRepository>;

export function createRepository(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  onFlushEnd: (hasFailed: boolean) => void,
) {
  const { enqueueWrite, flushWrites } = createWriteQueue(storage, onFlushEnd);
  const unreadableKeys = new Set<string>();
  /** Unreadable records that must be copied before their key is written again. */
  const uncopiedTextByKey = new Map<string, string>();
  /** The games that this process has read or written. Memory has their newest value. */
  const visitedGameKeys = new Set<string>();

  function markUnreadable(key: string, text: string): void {
    unreadableKeys.add(key);
    uncopiedTextByKey.set(key, text);
  }

  function writeText(key: string, text: string): void {
    const unreadableText = uncopiedTextByKey.get(key);
    if (unreadableText !== undefined) {
      enqueueWrite(`unreadable:${key}:${clock.getTime()}`, unreadableText);
      uncopiedTextByKey.delete(key);
    }
    enqueueWrite(key, text);
  }

  /** Resolves to the default when the record is missing or unreadable. */
  async function readRecord<Key extends SingletonKey>(key: Key): Promise<SingletonRecords[Key]> {
    const text = await storage.getItem(key);
    if (text === null) return DEFAULT_RECORDS[key];
    const record = parseSingletonRecord(key, text);
    if (record) return record.data;
    markUnreadable(key, text);
    return DEFAULT_RECORDS[key];
  }

  function writeRecord<Key extends SingletonKey>(key: Key, data: SingletonRecords[Key]): void {
    writeText(key, serializeRecord(data));
  }

  /** Newest first. */
  async function listUnreadGameKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => isGameKey(key) && !visitedGameKeys.has(key))
      .sort()
      .reverse();
  }

  async function readGames(keys: readonly string[]): Promise<Game[]> {
    const games: Game[] = [];
    for (const [key, text] of await storage.multiGet(keys)) {
      if (text === null) continue;
      visitedGameKeys.add(key);
      const game = parseGameRecord(key, text);
      if (game) games.push(game);
      else markUnreadable(key, text);
    }
    return games;
  }

  function writeGame(game: Game): void {
    const key = getGameKey(game);
    visitedGameKeys.add(key);
    writeText(key, serializeRecord(game));
  }

  return {
    readRecord,
    writeRecord,
    listUnreadGameKeys,
    readGames,
    writeGame,
    removeGame: (game: Game) => enqueueWrite(getGameKey(game), null),
    getUnreadableKeys: () => [...unreadableKeys],
    flushWrites,
  };
}
