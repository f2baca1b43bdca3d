import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';

import { DeleteGameSheet } from '@/components/history/DeleteGameSheet';
import { openScorecard } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Header, HeaderButton, HeaderTitle } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatOutcome } from '@/lib/format/gameText';
import type { EntryAddress, Game } from '@/lib/rules/types';
import { useSeatLabels } from '@/lib/store/hooks';

import { Confetti } from './Confetti';
import { DeficitChart } from './DeficitChart';
import { HandSheet } from './HandSheet';
import { Highlights } from './Highlights';
import { ResultActions } from './ResultActions';
import { ResultTables } from './ResultTables';
import { WinnerCard } from './WinnerCard';

/** The scroll offsets between which the name on the card leaves and the title fades in. */
const TITLE_FADE_OFFSETS = [240, 300];
const TABLES_DELAY_MS = 650;

/** `isNew` is true directly after the game has ended, and plays the entrance. */
export function ResultScreen({ game, isNew }: { game: Game; isNew: boolean }) {
  const getLabel = useSeatLabels(game);
  const [shownAddress, setShownAddress] = useState<EntryAddress | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  // The card is drawn first, and everything under it in a second, interruptible render.
  const hasTables = useDeferredValue(true, false);
  const outcome = formatOutcome(game, getLabel);
  useAnnouncement(isNew ? outcome : null);

  const header = (
    <Header
      leading={<HeaderButton label="Edit" onPress={() => openScorecard(game.id)} />}
      trailing={<HeaderButton label="Done" onPress={router.back} />}
      title={
        <Animated.View aria-hidden style={titleStyle}>
          <HeaderTitle>{outcome}</HeaderTitle>
        </Animated.View>
      }
    />
  );

  return (
    <>
      <Screen header={header} footer={<ResultActions game={game} />} scrollRef={scrollRef}>
        <Entrance effect="slide" isAnimated={isNew}>
          <WinnerCard game={game} getLabel={getLabel} isAnimated={isNew} />
        </Entrance>
        {hasTables && (
          <Entrance effect="slide" delayMs={TABLES_DELAY_MS} isAnimated={isNew}>
            <View style={styles.sections}>
              <ResultTables game={game} getLabel={getLabel} onPressCell={setShownAddress} />
              <DeficitChart game={game} getLabel={getLabel} />
              <Highlights game={game} getLabel={getLabel} />
              <Button
                variant="plainDestructive"
                label="Delete game"
                icon="trash-outline"
                onPress={() => setIsDeleting(true)}
              />
            </View>
          </Entrance>
        )}
      </Screen>
      {isNew && game.status === 'finished' && <Confetti />}
      {shownAddress && (
        <HandSheet
          game={game}
          address={shownAddress}
          getLabel={getLabel}
          onDismiss={() => setShownAddress(null)}
        />
      )}
      {isDeleting && (
        <DeleteGameSheet
          game={game}
          onDismiss={() => setIsDeleting(false)}
          onDeleted={router.dismissAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12 },
});
