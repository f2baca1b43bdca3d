import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatScore } from '@/lib/format/numbers';
import { getEditableSeats } from '@/lib/rules/entries';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { getEntry } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';
import { RADIUS } from '@/lib/theme/metrics';
import { useLayout } from '@/lib/theme/useLayout';

/** In a narrower chip, the score sits under the avatar. */
const MIN_WIDE_CHIP_WIDTH = 70;
const MIN_NAMED_CHIP_WIDTH = 140;

interface PlayerSwitcherProps {
  game: Game;
  holeNumber: number;
  selectedId: string;
  getLabel: LabelLookup;
  onSelect: (playerId: string) => void;
}

export const PlayerSwitcher = memo(function PlayerSwitcher({
  game,
  holeNumber,
  selectedId,
  getLabel,
  onSelect,
}: PlayerSwitcherProps) {
  const { contentWidth } = useLayout();
  const seats = getEditableSeats(game, holeNumber);
  const isStacked = contentWidth / seats.length < MIN_WIDE_CHIP_WIDTH;
  const hasNames = contentWidth / seats.length >= MIN_NAMED_CHIP_WIDTH;

  return (
    <View role="tablist" aria-label="Players" style={styles.row}>
      {seats.map((seat) => {
        const player = getLabel(seat.playerId);
        const entry = getEntry(seat, holeNumber);
        const score = entry && formatScore(entry.total);
        const isSelected = player.id === selectedId;
        const color = isSelected ? 'accentText' : 'text';
        return (
          <Chip
            key={player.id}
            role="tab"
            aria-label={`${player.name}, ${score ?? 'not entered'}`}
            aria-selected={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(player.id)}
            style={[styles.chip, isStacked && styles.stackedChip]}
          >
            <Avatar player={player} size={isStacked ? 23 : 26} />
            {hasNames && (
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.name}
              >
                {player.name}
              </Text>
            )}
            {(score !== null || (isSelected && !hasNames)) && (
              <Text
                variant={isStacked ? 'small' : 'captionStrong'}
                color={color}
                allowFontScaling={false}
              >
                {score ?? 'Now'}
              </Text>
            )}
          </Chip>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  chip: { flex: 1, gap: 4, paddingHorizontal: 4 },
  name: { flexShrink: 1, marginHorizontal: 2 },
  stackedChip: { flexDirection: 'column', gap: 0, borderRadius: RADIUS.control },
});
