import { createSeededRandom } from '@/dev/seededRandom';
import { createSeatLabelLookup } from '@/lib/rules/playerLabels';
import { decodeLinkFragment, encodeShareLink } from '@/lib/share/link';
import { findLinkFragment } from '@/lib/share/linkText';

import { getStandingRows } from './games';

const random = createSeededRandom(4_000_000);

export function createLink(game, players = []) {
  return encodeShareLink(game, createSeatLabelLookup(game, players));
}

/** The game of the link in `text`, or null when there is no readable link. */
export async function readLink(text, createId = random.createId) {
  const fragment = findLinkFragment(text);
  return fragment === null ? null : decodeLinkFragment(fragment, createId);
}

/** What a link must preserve, without the ids that an import replaces. */
export function summarizeGame(game) {
  const { createdAt, endedAt, elapsedSeconds, tieResolution, playoffHoleCount } = game;
  const seats = game.seats.map((seat) => ({
    name: seat.playerName,
    joinedAtHole: seat.joinedAtHole,
    leftAtHole: seat.leftAtHole,
    totals: seat.entries.map((entry) => entry?.total ?? null),
    isWinner: game.winnerIds.includes(seat.playerId),
  }));
  const standings = getStandingRows(game);
  return { createdAt, endedAt, elapsedSeconds, tieResolution, playoffHoleCount, seats, standings };
}
