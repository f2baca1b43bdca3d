// Normalizes a link from the system before the router matches it.
import { getLinkingURL } from 'expo-linking';

import { getImportPath } from '@/components/shell/navigation';
import { findLinkFragment } from '@/lib/share/link';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  // On an Android cold start, the router gives up on the initial link after 150 ms.
  const url = (initial ? getLinkingURL() : null) ?? path;
  const fragment = findLinkFragment(url);
  return fragment === null ? url : getImportPath(fragment);
}
