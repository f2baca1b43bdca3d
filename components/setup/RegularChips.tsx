import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Player } from '@/lib/rules/types';

const COLLAPSED_CHIP_COUNT = 9;

interface RegularChipsProps {
  players: readonly Player[];
  selectedIds?: readonly string[];
  onPress: (player: Player) => void;
}

/** A seated player's chip stays where it is, so the next tap finds its target unmoved. */
export function RegularChips({ players, selectedIds = [], onPress }: RegularChipsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePlayers = isExpanded ? players : players.slice(0, COLLAPSED_CHIP_COUNT);
  const hiddenCount = players.length - visiblePlayers.length;
  if (players.length === 0) return null;

  return (
    <Section title="Regulars">
      <View style={styles.chips}>
        {visiblePlayers.map((player) => {
          const isSelected = selectedIds.includes(player.id);
          return (
            <Chip
              key={player.id}
              accessibilityState={{ selected: isSelected }}
              isSelected={isSelected}
              onPress={() => onPress(player)}
            >
              <Icon name={isSelected ? 'checkmark' : 'add'} size={17} />
              <Text variant="label" color={isSelected ? 'accentText' : 'text'} style={styles.name}>
                {player.name}
              </Text>
            </Chip>
          );
        })}
        {hiddenCount > 0 && (
          <Chip onPress={() => setIsExpanded(true)}>
            <Text variant="label" color="accentText">{`${hiddenCount} more`}</Text>
          </Chip>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  name: { flexShrink: 1 },
});
