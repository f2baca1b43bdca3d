// Normalizes a link from the system before the router matches it.
import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { getImportPath, returnToScorecard } from '@/components/shell/navigation';
import { findLinkFragment } from '@/lib/share/linkText';

/** The link that a tap on the live activity opens. */
const SCORECARD_LINK_PATTERN = /^lownine:\/{2,3}game\/([\w-]+)$/;

/** Returns the path to open, or null when the link has been handled. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  // On an Android cold start, the router gives up on the initial link after 150 ms.
  const url = (initial ? getLinkingURL() : null) ?? path;
  // Android keeps the last link for the life of the process, and would open it at the next start.
  clearInitialURL();
  const fragment = findLinkFragment(url);
  if (fragment !== null) return getImportPath(fragment);

  const gameId = SCORECARD_LINK_PATTERN.exec(url)?.[1];
  if (initial || gameId === undefined) return url;
  // The router would push a second scorecard on top of the screens that are open.
  returnToScorecard(gameId);
  return null;
}
