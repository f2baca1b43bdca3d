// The backup file: every player and ended game as one JSON document.
import { z } from 'zod';

import { parseJson } from '@/lib/rules/json';
import { countGamesPlayed, rebuildMissingPlayers, upsertPlayers } from '@/lib/rules/players';
import { gameSchema, playerSchema } from '@/lib/rules/schemas';
import type { Game, Player } from '@/lib/rules/types';

import { filterNewGames } from './duplicates';
import type { GameCollection } from './playerMatching';

const BACKUP_FORMAT = 'low-nine-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({ players: z.array(z.unknown()), games: z.array(z.unknown()) });

export type BackupError =
  'too_large' | 'not_a_backup' | 'newer_version' | 'corrupted' | 'read_failed';

export interface ParsedBackup {
  readonly players: readonly Player[];
  /** Not yet validated, so that the caller can pass them to `parseBackupGames` in batches. */
  readonly gameRecords: readonly unknown[];
}

export function serializeBackup({ players, games }: GameCollection, createdAt: number): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    players,
    games,
  });
}

export function parseBackup(text: string): ParsedBackup | { error: BackupError } {
  const header = parseJson(text.trim(), headerSchema);
  if (!header) return { error: text.includes(`"${BACKUP_FORMAT}"`) ? 'corrupted' : 'not_a_backup' };
  if (header.version > BACKUP_VERSION) return { error: 'newer_version' };

  const body = bodySchema.safeParse(header).data;
  if (!body) return { error: 'corrupted' };
  const players = body.players.flatMap((record) => playerSchema.safeParse(record).data ?? []);
  return { players, gameRecords: body.games };
}

/** The valid, ended games among `gameRecords`. */
export function parseBackupGames(gameRecords: readonly unknown[]): Game[] {
  return gameRecords
    .flatMap((record) => gameSchema.safeParse(record).data ?? [])
    .filter((game) => game.endedAt !== null);
}

/**
 * What `backup` adds to a phone that has `localGames`. It omits a player whose games are all
 * duplicates, since that player was matched when those games were added.
 */
export function selectImportAdditions(
  backup: GameCollection,
  localGames: readonly Game[],
): GameCollection {
  const games = filterNewGames(backup.games, localGames);
  const newGameCounts = countGamesPlayed(games);
  const backupGameCounts = countGamesPlayed(backup.games);
  const players = backup.players.filter(
    ({ id }) => newGameCounts.has(id) || !backupGameCounts.has(id),
  );
  return { players: upsertPlayers(players, rebuildMissingPlayers(players, games)), games };
}
