import { HandColumns } from '@/components/hand/HandColumns';
import { ScoreBreakdown } from '@/components/hand/ScoreBreakdown';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Footnote } from '@/components/ui/Section';
import { SheetContent } from '@/components/ui/SheetContent';
import { Text } from '@/components/ui/Text';
import { formatHandTitle } from '@/lib/format/handText';
import { formatScore } from '@/lib/format/numbers';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { getEntry, getSeat } from '@/lib/rules/seats';
import type { EntryAddress, Game } from '@/lib/rules/types';

interface HandSheetProps {
  game: Game;
  address: EntryAddress;
  getLabel: LabelLookup;
  onDismiss: () => void;
}

/** Shows the hand behind one score. */
export function HandSheet({ game, address, getLabel, onDismiss }: HandSheetProps) {
  const entry = getEntry(getSeat(game, address.playerId), address.holeNumber);
  return (
    <BottomSheet onDismiss={onDismiss}>
      <SheetContent title={formatHandTitle(address, getLabel)} closeLabel="Close">
        {entry?.mode === 'cards' && (
          <>
            <HandColumns cards={entry.cards} maxCardWidth={68} />
            <ScoreBreakdown cards={entry.cards} />
          </>
        )}
        {entry?.mode === 'total' && (
          <>
            <Text variant="display" isCentered>
              {formatScore(entry.total)}
            </Text>
            <Footnote>Only the total was recorded for this hand.</Footnote>
          </>
        )}
      </SheetContent>
    </BottomSheet>
  );
}
