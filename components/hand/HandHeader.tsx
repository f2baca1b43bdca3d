import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloseButton, Header, HeaderButton } from '@/components/ui/Header';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatHandTitle } from '@/lib/format/handText';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { ENTRY_MODES, type EntryAddress, type EntryMode, type Game } from '@/lib/rules/types';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';
import { useLayout } from '@/lib/theme/useLayout';

import { PlayerSwitcher } from './PlayerSwitcher';

const MODE_LABELS = { cards: 'Cards', total: 'Type total' };

interface HandHeaderProps extends EntryAddress {
  game: Game;
  mode: EntryMode;
  getLabel: LabelLookup;
  onSelectMode: (mode: EntryMode) => void;
  onSelectPlayer: (playerId: string) => void;
}

/** Whose hand this is and how it is entered. On a short phone, the mode moves into the bar. */
export const HandHeader = memo(function HandHeader({
  game,
  playerId,
  holeNumber,
  mode,
  getLabel,
  onSelectMode,
  onSelectPlayer,
}: HandHeaderProps) {
  const { isShort } = useLayout();
  const title = formatHandTitle({ playerId, holeNumber }, getLabel);
  const otherMode = mode === 'cards' ? 'total' : 'cards';
  useAnnouncement(title);

  return (
    <>
      <Header
        title={title}
        leading={<CloseButton />}
        trailing={
          isShort && (
            <HeaderButton label={MODE_LABELS[otherMode]} onPress={() => onSelectMode(otherMode)} />
          )
        }
      />
      <View style={styles.controls}>
        <PlayerSwitcher
          game={game}
          holeNumber={holeNumber}
          selectedId={playerId}
          getLabel={getLabel}
          onSelect={onSelectPlayer}
        />
        {!isShort && (
          <SegmentedControl
            label="Entry mode"
            values={ENTRY_MODES}
            labelByValue={MODE_LABELS}
            selectedValue={mode}
            onSelect={onSelectMode}
          />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
