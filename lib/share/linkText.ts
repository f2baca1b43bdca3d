// Recognizes a share link. It is apart from the codec so that start-up does not load jszip.

export const LINK_PREFIX = 'lownine://import#';
const LINK_PATTERN = /lownine:\/{2,3}import\/?(?:(?:#|%23)([\w-]*))?/i;

/** The fragment of the first share link in `text`, or null when `text` contains no share link. */
export function findLinkFragment(text: string): string | null {
  const match = LINK_PATTERN.exec(text);
  return match ? (match[1] ?? '') : null;
}
