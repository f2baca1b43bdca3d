import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { openResult } from '@/components/shell/navigation';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay } from '@/lib/format/time';
import { getGameTimestamp } from '@/lib/rules/game';
import type { Game } from '@/lib/rules/types';
import { DENSE_TEXT_SCALE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { GameRow } from './GameRow';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeableGameRowProps {
  game: Game;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  onDelete: (game: Game) => void;
}

export const SwipeableGameRow = memo(function SwipeableGameRow({
  game,
  isFirstInGroup,
  isLastInGroup,
  onDelete,
}: SwipeableGameRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function requestDeletion() {
    swipeableRef.current?.close();
    onDelete(game);
  }

  function openGame() {
    if (!isSwiped) openResult(game.id);
  }

  const renderDeleteButton = () => (
    <Touchable
      feedback="none"
      aria-hidden={!isSwiped}
      disabled={!isSwiped}
      onPress={requestDeletion}
      style={styles.deleteButton}
    >
      <Icon name="trash-outline" size={20} color="onDangerFill" />
      <Text variant="captionStrong" color="onDangerFill" maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
        Delete
      </Text>
    </Touchable>
  );

  return (
    <View
      style={[styles.frame, isFirstInGroup && styles.firstFrame, isLastInGroup && styles.lastFrame]}
    >
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={isFirstInGroup && styles.firstRow}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <GameRow
          game={game}
          dateText={formatDay(getGameTimestamp(game))}
          accessibilityActions={DELETE_ACTIONS}
          onAccessibilityAction={requestDeletion}
          onPress={openGame}
        />
      </Swipeable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  firstFrame: {
    marginTop: 10,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  lastFrame: {
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
  firstRow: { marginTop: -1 },
  deleteButton: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.dangerFill,
  },
}));
