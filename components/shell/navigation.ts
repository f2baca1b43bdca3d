// The moves between screens that take parameters or rearrange the stack.
import { router } from 'expo-router';

import type { EntryAddress } from '@/lib/rules/types';

export function returnToPlay(): void {
  router.dismissTo('/');
}

/** Leaves only Play under the scorecard, so that Back never returns to the setup. */
export function openRunningGame(gameId: string): void {
  returnToPlay();
  openScorecard(gameId);
}

export function openScorecard(gameId: string): void {
  router.push(`/game/${gameId}`);
}

/** Closes the screens above the scorecard, or opens it when only the tabs are showing. */
export function returnToScorecard(gameId: string): void {
  if (router.canDismiss()) router.dismissTo(`/game/${gameId}`);
  else openScorecard(gameId);
}

export function openHandEntry(gameId: string, { playerId, holeNumber }: EntryAddress): void {
  router.push(`/game/${gameId}/hand?holeNumber=${holeNumber}&playerId=${playerId}`);
}

export function getTiePath(gameId: string): string {
  return `/game/${gameId}/tie`;
}

export function getResultPath(gameId: string): string {
  return `/game/${gameId}/result`;
}

export function openResult(gameId: string): void {
  router.push(getResultPath(gameId));
}

export function openShare(gameId: string): void {
  router.push(`/game/${gameId}/share`);
}

/** Replaces the screens of a game that has just ended with its animated result. */
export function openNewResult(gameId: string): void {
  returnToPlay();
  router.push(`${getResultPath(gameId)}?isNew=true`);
}

/** The route of the import preview. The router drops fragments, so this one becomes a parameter. */
export function getImportPath(fragment: string): string {
  return `/import?fragment=${fragment}`;
}
