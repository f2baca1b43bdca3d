// The sentences about a game that several screens and the live activity share.
import { countCompletedHoles, getCurrentHole } from '@/lib/rules/holes';
import { isAwaitingTieResolution } from '@/lib/rules/outcome';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { hasPlayedHole } from '@/lib/rules/seats';
import type { Lead } from '@/lib/rules/standings';
import { HOLE_COUNT, PLAYOFF_HOLE, type Game, type Seat } from '@/lib/rules/types';

/** "Marta", "Marta & Wes" or "Marta, Ines & Wes". */
export function formatList(items: readonly string[]): string {
  if (items.length <= 2) return items.join(' & ');
  return formatList([items.slice(0, -1).join(', '), ...items.slice(-1)]);
}

export function formatNames(playerIds: readonly string[], getLabel: LabelLookup): string {
  return formatList(playerIds.map((playerId) => getLabel(playerId).name));
}

export function formatLead(lead: Lead | null, getLabel: LabelLookup): string {
  if (!lead) return 'No leader yet';
  if (lead.playerIds.length > 1) return 'Tied';
  const name = formatNames(lead.playerIds, getLabel);
  return lead.margin === null ? `${name} leads` : `${name} leads by ${lead.margin}`;
}

/** "Hole 6 of 9", "Tiebreak" or "Playoff hole". */
export function formatProgress(game: Game): string {
  if (isAwaitingTieResolution(game)) return 'Tiebreak';
  const currentHole = getCurrentHole(game);
  if (currentHole !== PLAYOFF_HOLE) return `Hole ${currentHole} of ${HOLE_COUNT}`;
  return game.playoffHoleCount > 1 ? `Playoff hole ${game.playoffHoleCount}` : 'Playoff hole';
}

/** The outcome of a game that has ended: "Marta won", "Ended after hole 5". */
export function formatOutcome(game: Game, getLabel: LabelLookup): string {
  if (game.status === 'tiebreak') return 'Tie not settled';
  if (game.status === 'abandoned') {
    const completedHoleCount = countCompletedHoles(game);
    return completedHoleCount > 0
      ? `Ended after hole ${completedHoleCount}`
      : 'Ended during hole 1';
  }
  const { winnerIds } = game;
  const winners =
    winnerIds.length > 2 ? `${winnerIds.length} players` : formatNames(winnerIds, getLabel);
  if (game.tieResolution === 'shared') return `${winners} shared the win`;
  return game.tieResolution === 'playoff' ? `${winners} won the playoff` : `${winners} won`;
}

/** "Joined at hole 4", "Left after hole 6", both, or null for a full round. */
export function formatSeatNote(seat: Seat): string | null {
  if (!hasPlayedHole(seat)) return 'Left before playing';
  const { joinedAtHole, leftAtHole } = seat;
  const notes = [
    joinedAtHole > 1 && `Joined at hole ${joinedAtHole}`,
    leftAtHole !== null && `Left after hole ${leftAtHole - 1}`,
  ].filter((note) => note !== false);
  return notes.length > 0 ? notes.join(' · ') : null;
}

/** What one medallion shows: a single player's initials, or "&" for several players. */
export function formatGroupInitials(playerIds: readonly string[], getLabel: LabelLookup): string {
  const [playerId, otherPlayerId] = playerIds;
  return playerId !== undefined && otherPlayerId === undefined ? getLabel(playerId).initials : '&';
}
