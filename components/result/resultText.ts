// The wording and figures of the winner card, for each way in which a game can end.
import type { Figure } from '@/components/ui/FigureRow';
import { formatNames, formatOutcome } from '@/lib/format/gameText';
import { formatCount, formatRank, formatScore } from '@/lib/format/numbers';
import { formatDate, formatPlayTime } from '@/lib/format/time';
import { getGameTimestamp } from '@/lib/rules/game';
import { findBestHand } from '@/lib/rules/highlights';
import { hasPlayoffHole } from '@/lib/rules/holes';
import { getContenderSeats } from '@/lib/rules/outcome';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { getEntry, getPlayerIds, getSeat, getSeatTotal, hasPlayedHole } from '@/lib/rules/seats';
import { countHolesWon, getLead } from '@/lib/rules/standings';
import { PLAYOFF_HOLE, type Game, type Seat } from '@/lib/rules/types';

interface ResultText {
  overline: string;
  headline: string;
  subtitle: string;
  figures: Figure[];
}

function createFigures(scoreByLabel: Record<string, number | null | undefined>): Figure[] {
  return Object.entries(scoreByLabel).flatMap(([label, score]) =>
    typeof score === 'number' ? [{ label, value: formatScore(score) }] : [],
  );
}

function describeSoleWin(game: Game, seat: Seat, getLabel: LabelLookup): ResultText {
  const playoffEntry = getEntry(seat, PLAYOFF_HOLE);
  const margin = getLead(game)?.margin ?? 0;
  return {
    overline: 'Winner',
    headline: getLabel(seat.playerId).name,
    subtitle: playoffEntry ? 'Won the playoff' : `Wins by ${formatCount(margin, 'stroke')}`,
    figures: createFigures({
      Total: getSeatTotal(seat),
      'Holes won': countHolesWon(game).get(seat.playerId) ?? 0,
      ...(playoffEntry
        ? { Playoff: playoffEntry.total }
        : { 'Best hole': findBestHand([seat])?.entry.total }),
    }),
  };
}

function describeSharedWin(game: Game, getLabel: LabelLookup): ResultText {
  const lead = getLead(game);
  const hasPlayedPlayoff = hasPlayoffHole(game) || game.playoffHoleCount > 1;
  const names = game.winnerIds.map((winnerId) => getLabel(winnerId).name);
  return {
    overline: 'Shared win',
    headline: names.join(names.length === 2 ? ' &\n' : '\n'),
    subtitle: hasPlayedPlayoff ? 'Still tied after the playoff' : 'Tied after nine holes',
    figures: createFigures({
      Total: lead?.total,
      [`Ahead of ${formatRank(game.winnerIds.length + 1)}`]:
        lead?.margin === 0 ? null : lead?.margin,
    }),
  };
}

function describeEarlyEnd(game: Game, getLabel: LabelLookup): ResultText {
  const leaderIds = getLead(game)?.playerIds ?? [];
  const leaderText =
    leaderIds.length === 1 ? `\n${formatNames(leaderIds, getLabel)} was in the lead.` : '';
  return {
    overline: 'Ended early',
    headline: formatOutcome(game, getLabel),
    subtitle: `No winner this time.${leaderText}`,
    figures: [],
  };
}

function describeReopenedTie(game: Game, getLabel: LabelLookup): ResultText {
  const names = formatNames(getPlayerIds(getContenderSeats(game)), getLabel);
  return {
    overline: 'All square',
    headline: formatOutcome(game, getLabel),
    subtitle: `A correction left ${names} tied.`,
    figures: [],
  };
}

export function describeResult(game: Game, getLabel: LabelLookup): ResultText {
  const [winnerId] = game.winnerIds;
  if (game.status === 'abandoned') return describeEarlyEnd(game, getLabel);
  if (winnerId === undefined) return describeReopenedTie(game, getLabel);
  if (game.tieResolution === 'shared') return describeSharedWin(game, getLabel);
  return describeSoleWin(game, getSeat(game, winnerId), getLabel);
}

/** One line for each winner who missed the first holes. */
export function describeLateWinners(game: Game, getLabel: LabelLookup): string[] {
  return game.winnerIds
    .map((winnerId) => getSeat(game, winnerId))
    .filter((seat) => seat.joinedAtHole > 1)
    .map(({ playerId, joinedAtHole }) => {
      const prefix = game.winnerIds.length > 1 ? `${getLabel(playerId).name} joined` : 'Joined';
      return `${prefix} at hole ${joinedAtHole}`;
    });
}

/** "Sat, Jan 9 · 4 players · 52 min". */
export function formatGameDetails(game: Game, now: number): string {
  const date = formatDate(getGameTimestamp(game), now);
  return `${date} · ${formatCount(game.seats.filter(hasPlayedHole).length, 'player')} · ${formatPlayTime(game.elapsedSeconds)}`;
}
