// Start-up, the history load that follows it, and moves between foreground and background.
import { sortNewestFirst } from '@/lib/rules/game';
import { assignUniqueNames, rebuildMissingPlayers } from '@/lib/rules/players';
import { checkpointClock, resumeClock } from '@/lib/rules/playTime';
import type { Game } from '@/lib/rules/types';
import { getGameKey } from '@/lib/storage/records';

import { processInBatches } from './batches';
import { saveGame, savePlayers, saveRecord } from './persistence';
import type { ActionContext } from './state';

/** Wraps `runTask` so that a call made while it runs shares the pending promise. */
function deduplicateCalls(runTask: () => Promise<void>): () => Promise<void> {
  let pendingTask: Promise<void> | null = null;
  return () => {
    pendingTask ??= runTask().finally(() => {
      pendingTask = null;
    });
    return pendingTask;
  };
}

export function createLifecycleActions(context: ActionContext) {
  const { store, repository, services } = context;

  function resumeGame(game: Game): void {
    const { liveActivity } = store.getState();
    const activityExpiresAt = liveActivity?.gameId === game.id ? liveActivity.expiresAt : null;
    saveGame(context, resumeClock(game, services.clock.getTime(), activityExpiresAt));
  }

  function addLoadedGames(games: readonly Game[]): void {
    if (games.length === 0) return;
    const { players, endedGames, activeGame, activeGameKey } = store.getState();
    // After a rename, the seats of two players can store the same name.
    savePlayers(context, assignUniqueNames(rebuildMissingPlayers(players, games), players));
    const loadedEndedGames = games.filter((game) => game.endedAt !== null);
    store.setState({ endedGames: sortNewestFirst([...endedGames, ...loadedEndedGames]) });

    const runningGame = games.find((game) => game.endedAt === null);
    if (!runningGame || activeGame) return;
    // The history load finds the running game when the activeGameKey record is unreadable.
    const gameKey = getGameKey(runningGame);
    if (activeGameKey !== gameKey) saveRecord(context, 'activeGameKey', gameKey);
    resumeGame(runningGame);
  }

  function reportUnreadableRecords(): void {
    const { reportedKeys, notices } = store.getState();
    const unreadableKeys = repository.getUnreadableKeys();
    const keys = unreadableKeys.filter((key) => !reportedKeys.includes(key));
    if (keys.length > 0)
      store.setState({ notices: [...notices, { code: 'unreadable_records', keys }] });
    if (keys.length > 0 || unreadableKeys.length !== reportedKeys.length) {
      saveRecord(context, 'reportedKeys', unreadableKeys);
    }
  }

  /** Shows the newest batch at once, and the other games together when all have been read. */
  const loadHistory = deduplicateCalls(async () => {
    if (store.getState().historyStatus === 'ready') return;
    store.setState({ historyStatus: 'loading' });
    const olderGames: Game[] = [];
    try {
      await processInBatches(await repository.listUnreadGameKeys(), async (keys, startIndex) => {
        const games = await repository.readGames(keys);
        if (startIndex === 0) addLoadedGames(games);
        else olderGames.push(...games);
      });
    } catch {
      store.setState({ historyStatus: 'failed' });
      return;
    } finally {
      addLoadedGames(olderGames);
    }
    reportUnreadableRecords();
    store.setState({ historyStatus: 'ready' });
  });

  /** Reads what the first screen needs. Its cost does not depend on the size of the history. */
  const loadStartupRecords = deduplicateCalls(async () => {
    if (store.getState().startupStatus === 'ready') return;
    try {
      const [players, settings, purchase, liveActivity, activeGameKey, reportedKeys] =
        await Promise.all([
          repository.readRecord('players'),
          repository.readRecord('settings'),
          repository.readRecord('purchase'),
          repository.readRecord('liveActivity'),
          repository.readRecord('activeGameKey'),
          repository.readRecord('reportedKeys'),
        ]);
      const games = activeGameKey === null ? [] : await repository.readGames([activeGameKey]);
      store.setState({ players, settings, purchase, liveActivity, activeGameKey, reportedKeys });
      addLoadedGames(games);
    } catch {
      store.setState({ startupStatus: 'failed' });
      return;
    }
    // Lost players are rebuilt from every game before the user can type their names again.
    if (repository.getUnreadableKeys().includes('players')) await loadHistory();
    store.setState({ startupStatus: 'ready' });
  });

  function setForeground(isForeground: boolean): void {
    const { activeGame, isForeground: wasForeground } = store.getState();
    if (isForeground === wasForeground) return;
    store.setState({ isForeground });
    if (!activeGame) return;
    if (isForeground) resumeGame(activeGame);
    else saveGame(context, checkpointClock(activeGame, services.clock.getTime()));
  }

  return { loadStartupRecords, loadHistory, setForeground };
}
