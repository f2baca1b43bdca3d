// Adding games from a link or a backup, and saving a backup.
import { format } from 'date-fns/format';

import { sortNewestFirst } from '@/lib/rules/game';
import type { Game } from '@/lib/rules/types';
import {
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  parseBackupGames,
  selectImportAdditions,
  serializeBackup,
  type BackupError,
} from '@/lib/share/backup';
import {
  applyPlayerMatches,
  type GameCollection,
  type PlayerMatches,
} from '@/lib/share/playerMatching';
import type { PickedFile } from '@/lib/services/types';

import { processInBatches } from './batches';
import { savePlayers } from './persistence';
import { getAllGames } from './selectors';
import type { ActionContext } from './state';

export interface BackupPreview {
  readonly additions: GameCollection;
  readonly duplicateGameCount: number;
  readonly unreadableGameCount: number;
}

/** Receives the completed fraction, from 0 to 1. */
type ProgressListener = (fraction: number) => void;

export function createTransferActions(context: ActionContext) {
  const { store, repository, services } = context;
  let lastImport: Promise<unknown> = Promise.resolve();

  async function addNewGames(
    incoming: GameCollection,
    matches: PlayerMatches,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const state = store.getState();
    const { players, games } = applyPlayerMatches(
      selectImportAdditions(incoming, getAllGames(state)),
      matches,
      state.players,
      services.random.createId,
    );
    savePlayers(context, players);
    await processInBatches(games, async (batch, startIndex) => {
      batch.forEach(repository.writeGame);
      await repository.flushWrites();
      onProgress?.((startIndex + batch.length) / games.length);
    });
    store.setState(({ endedGames }) => ({
      endedGames: sortNewestFirst([...endedGames, ...games]),
    }));
  }

  /**
   * Adds the games that are not yet on this phone, and never changes or removes one. Imports run
   * one at a time, so each duplicate check covers the games of the import before it.
   */
  function importGames(...parameters: Parameters<typeof addNewGames>): Promise<void> {
    const currentImport = lastImport.then(() => addNewGames(...parameters));
    lastImport = Promise.allSettled([currentImport]);
    return currentImport;
  }

  async function readBackup(
    file: PickedFile,
    onProgress?: ProgressListener,
  ): Promise<BackupPreview | { error: BackupError }> {
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return { error: 'too_large' };
    const backup = await file
      .readText()
      .then(parseBackup, () => ({ error: 'read_failed' as const }));
    if ('error' in backup) return backup;

    const { players, gameRecords } = backup;
    const games: Game[] = [];
    await processInBatches(gameRecords, (batch, startIndex) => {
      games.push(...parseBackupGames(batch));
      onProgress?.((startIndex + batch.length) / gameRecords.length);
    });
    const additions = selectImportAdditions({ players, games }, getAllGames(store.getState()));
    return {
      additions,
      duplicateGameCount: games.length - additions.games.length,
      unreadableGameCount: gameRecords.length - games.length,
    };
  }

  async function shareBackup(): Promise<void> {
    const state = store.getState();
    const now = services.clock.getTime();
    const games = getAllGames(state).filter((game) => game.endedAt !== null);
    await services.shareSheet.shareJsonFile(
      `low-nine-backup-${format(now, 'yyyy-MM-dd')}.json`,
      serializeBackup({ players: state.players, games }, now),
    );
  }

  return { importGames, readBackup, shareBackup };
}
