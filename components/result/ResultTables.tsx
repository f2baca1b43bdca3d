import { ScoreGrid } from '@/components/scorecard/ScoreGrid';
import { Footnote, Section } from '@/components/ui/Section';
import { countCompletedHoles, hasHoleEntry } from '@/lib/rules/holes';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { computeStandings } from '@/lib/rules/standings';
import type { EntryAddress, Game } from '@/lib/rules/types';

import { StandingsList } from './StandingsList';

interface ResultTablesProps {
  game: Game;
  getLabel: LabelLookup;
  onPressCell?: (address: EntryAddress) => void;
}

/** The standings and the full scorecard of a game that has ended. */
export function ResultTables({ game, getLabel, onPressCell }: ResultTablesProps) {
  const completedHoleCount = countCompletedHoles(game);
  const hasPartialHole = game.status === 'abandoned' && hasHoleEntry(game, completedHoleCount + 1);
  return (
    <>
      {completedHoleCount > 0 && (
        <Section title={game.status === 'finished' ? 'Final standings' : 'Standings'}>
          <StandingsList game={game} getLabel={getLabel} />
          {hasPartialHole && (
            <Footnote>{`Hole ${completedHoleCount + 1} was not finished, so it is not counted here.`}</Footnote>
          )}
        </Section>
      )}
      <Section title="Scorecard">
        <ScoreGrid
          game={game}
          seats={computeStandings(game).map((standing) => standing.seat)}
          highlightedIds={game.winnerIds}
          openHole={null}
          getLabel={getLabel}
          onPressCell={onPressCell}
        />
      </Section>
    </>
  );
}
