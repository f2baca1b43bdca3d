// Synchronizes the live activity with the game in progress, from one store subscription.
import { formatLead, formatProgress } from '@/lib/format/gameText';
import { formatHoleLabel } from '@/lib/format/numbers';
import { forceLeftToRight } from '@/lib/format/textDirection';
import { getDealerId } from '@/lib/rules/dealer';
import { getCurrentHole, getOpenHole } from '@/lib/rules/holes';
import { createSeatLabelLookup } from '@/lib/rules/playerLabels';
import { getElapsedSeconds } from '@/lib/rules/playTime';
import { getLead } from '@/lib/rules/standings';
import type { Game, Player } from '@/lib/rules/types';
import type { LiveActivityContent } from '@/lib/services/types';

import { saveRecord, saveSettings } from './persistence';
import type { ActionContext } from './state';

/** The system ends an activity after 8 hours. */
const ACTIVITY_LIFETIME_MS = 8 * 60 * 60 * 1000;
const OBSERVED_KEYS = ['startupStatus', 'activeGame', 'players', 'settings'] as const;

function createContent(game: Game, players: readonly Player[], now: number): LiveActivityContent {
  const getLabel = createSeatLabelLookup(game, players);
  const openHole = getOpenHole(game);
  const dealerText =
    openHole === null ? '' : ` · ${getLabel(getDealerId(game, openHole)).name} deals`;
  return {
    title: forceLeftToRight(formatLead(getLead(game), getLabel)),
    subtitle: formatProgress(game) + dealerText,
    holeLabel: formatHoleLabel(getCurrentHole(game)),
    clockStartedAt: now - getElapsedSeconds(game, now) * 1000,
    routePath: `/game/${game.id}`,
  };
}

export function startLiveActivitySync(context: ActionContext): void {
  const { store, services } = context;

  /** Updates the stored activity if it can still show `game`, and otherwise ends it. */
  async function updateOrEndActivity(game: Game | null): Promise<void> {
    const { liveActivity, players } = store.getState();
    if (!liveActivity) return;
    const { activityId, gameId, expiresAt } = liveActivity;
    const now = services.clock.getTime();
    if (game?.id === gameId && now < expiresAt) {
      const content = createContent(game, players, now);
      if (await services.liveActivity.updateActivity(activityId, content)) return;
    }
    await services.liveActivity.endActivity(activityId);
    saveRecord(context, 'liveActivity', null);
  }

  async function startActivity(game: Game): Promise<void> {
    const now = services.clock.getTime();
    const content = createContent(game, store.getState().players, now);
    const activityId = await services.liveActivity.startActivity(content);
    if (activityId !== null) {
      const expiresAt = now + ACTIVITY_LIFETIME_MS;
      saveRecord(context, 'liveActivity', { activityId, gameId: game.id, expiresAt });
      return;
    }
    // With the setting off, neither the request nor the notice repeats until the user asks again.
    saveSettings(context, { liveActivityEnabled: false });
    store.setState(({ notices }) => ({
      notices: [
        ...notices.filter((notice) => notice.code !== 'live_activity_denied'),
        { code: 'live_activity_denied' },
      ],
    }));
  }

  async function reconcileActivity(): Promise<void> {
    const { startupStatus, activeGame, settings } = store.getState();
    if (startupStatus !== 'ready') return;
    const game = settings.liveActivityEnabled ? activeGame : null;
    await updateOrEndActivity(game);
    // The system starts an activity only for an app in the foreground.
    const { liveActivity, isForeground } = store.getState();
    if (game && !liveActivity && isForeground) await startActivity(game);
  }

  let lastReconciliation = Promise.resolve();
  store.subscribe((state, previousState) => {
    if (OBSERVED_KEYS.some((key) => state[key] !== previousState[key])) {
      lastReconciliation = lastReconciliation.then(reconcileActivity);
    }
  });
}
