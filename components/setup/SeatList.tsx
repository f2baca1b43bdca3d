import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Avatar } from '@/components/ui/Avatar';
import { playTapHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { createLabelLookup, type PlayerLabel } from '@/lib/rules/playerLabels';
import type { Player } from '@/lib/rules/types';
import { MIN_TARGET_SIZE } from '@/lib/theme/metrics';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface SeatRowProps {
  player: PlayerLabel;
  seatIndex: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

function SeatRow({ player, seatIndex, onMove, onRemove }: SeatRowProps) {
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    onMove(nativeEvent.actionName === 'moveUp' ? Math.max(0, seatIndex - 1) : seatIndex + 1);
  return (
    <Panel style={styles.row}>
      <Sortable.Handle>
        <View testID={`drag-handle-${seatIndex}`} style={styles.handle}>
          <Icon name="reorder-three" size={24} color="textMuted" />
          <Avatar player={player} />
        </View>
      </Sortable.Handle>
      <View
        accessible
        role="group"
        aria-label={`${player.name}, seat ${seatIndex + 1}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.text}
      >
        <Text variant="label">{player.name}</Text>
        <Text variant="caption" color="textMuted">{`Seat ${seatIndex + 1}`}</Text>
      </View>
      <IconButton
        icon="close"
        size={22}
        color="textMuted"
        label={`Remove ${player.name}`}
        onPress={onRemove}
      />
    </Panel>
  );
}

interface SeatListProps {
  players: Player[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onReorder: (players: Player[]) => void;
  onRemove: (player: Player) => void;
}

export function SeatList({ players, scrollRef, onReorder, onRemove }: SeatListProps) {
  const getLabel = createLabelLookup(players);

  function movePlayer(player: Player, targetIndex: number) {
    const otherPlayers = players.filter((other) => other !== player);
    onReorder([...otherPlayers.slice(0, targetIndex), player, ...otherPlayers.slice(targetIndex)]);
  }

  return (
    <Sortable.Grid
      customHandle
      data={players}
      rowGap={6}
      overDrag="vertical"
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      dragActivationDelay={0}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onOrderChange={playTapHaptic}
      onDragEnd={({ data }) => onReorder(data)}
      renderItem={({ item, index }) => (
        <SeatRow
          player={getLabel(item.id)}
          seatIndex={index}
          onMove={(targetIndex) => movePlayer(item, targetIndex)}
          onRemove={() => onRemove(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  handle: {
    minHeight: MIN_TARGET_SIZE + 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
  },
  text: { flex: 1, paddingVertical: 6 },
});
