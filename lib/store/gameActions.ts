import { abandonGame, createGame, hasAnyEntry } from '@/lib/rules/game';
import type { HandDraft } from '@/lib/rules/handDraft';
import { findPlayerById } from '@/lib/rules/players';
import { checkpointClock } from '@/lib/rules/playTime';
import { addPlayer } from '@/lib/rules/roster';
import { getActiveSeats, getEntry } from '@/lib/rules/seats';
import type { Game, Player } from '@/lib/rules/types';
import { getGameKey } from '@/lib/storage/records';

import { removeGame, saveGame, saveRecord, saveSeatedPlayers } from './persistence';
import { findGame, getDraftKey, getGame, getSetupPlayers } from './selectors';
import type { ActionContext } from './state';

export function createGameActions(context: ActionContext) {
  const { store, services } = context;

  function setSetupPlayers(setupPlayers: readonly Player[]): void {
    store.setState({ setupPlayers });
  }

  /** Chooses the seats that were active at the end of `game` for the next game. */
  function prepareRematch(game: Game): void {
    const { players } = store.getState();
    setSetupPlayers(
      getActiveSeats(game).flatMap((seat) => findPlayerById(players, seat.playerId) ?? []),
    );
  }

  /** Creates a game from the chosen seats. Returns the game in progress instead, if there is one. */
  function startGame(firstDealerSeat: number): Game {
    const state = store.getState();
    if (state.activeGame) return state.activeGame;

    const players = getSetupPlayers(state);
    const setup = { id: services.random.createId(), players, firstDealerSeat };
    const game = createGame(setup, services.clock.getTime());
    saveSeatedPlayers(context, players);
    saveRecord(context, 'activeGameKey', getGameKey(game));
    saveGame(context, game);
    store.setState({ setupPlayers: [], handDrafts: {} });
    return game;
  }

  /** Applies a rule to a game, checkpoints its clock and saves it with one write. */
  function updateGame(gameId: string, applyRule: (game: Game, now: number) => Game): Game {
    const now = services.clock.getTime();
    const game = applyRule(checkpointClock(getGame(store.getState(), gameId), now), now);
    saveGame(context, game);
    return game;
  }

  function joinGame(gameId: string, player: Player, neighborId: string): void {
    saveSeatedPlayers(context, [player]);
    updateGame(gameId, (game) => addPlayer(game, player, neighborId));
  }

  function deleteGame(gameId: string): void {
    removeGame(context, getGame(store.getState(), gameId));
  }

  /** Returns the abandoned game, or null when the game had no entry and was discarded. */
  function endGameEarly(gameId: string): Game | null {
    if (hasAnyEntry(getGame(store.getState(), gameId))) return updateGame(gameId, abandonGame);
    deleteGame(gameId);
    return null;
  }

  function setHandDraft(draftKey: string, draft: HandDraft): void {
    store.setState(({ handDrafts }) => ({ handDrafts: { ...handDrafts, [draftKey]: draft } }));
  }

  function discardHandDraft(draftKey: string): void {
    const { [draftKey]: discardedDraft, ...handDrafts } = store.getState().handDrafts;
    if (discardedDraft) store.setState({ handDrafts });
  }

  /** Discards the drafts of the hands on `holeNumber` that have a saved entry. */
  function discardCorrectionDrafts(gameId: string, holeNumber: number): void {
    const seats = findGame(store.getState(), gameId)?.seats ?? [];
    for (const { playerId } of seats.filter((seat) => getEntry(seat, holeNumber))) {
      discardHandDraft(getDraftKey(gameId, { playerId, holeNumber }));
    }
  }

  return {
    setSetupPlayers,
    prepareRematch,
    startGame,
    updateGame,
    joinGame,
    deleteGame,
    endGameEarly,
    setHandDraft,
    discardHandDraft,
    discardCorrectionDrafts,
  };
}
