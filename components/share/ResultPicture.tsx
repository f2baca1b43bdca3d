import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { ResultTables } from '@/components/result/ResultTables';
import { WinnerCard } from '@/components/result/WinnerCard';
import { Text } from '@/components/ui/Text';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import type { Game } from '@/lib/rules/types';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/theme';

interface ResultPictureProps {
  game: Game;
  getLabel: LabelLookup;
  /** Receives the view once it is laid out and can be captured. */
  onReady: (view: View) => void;
}

/** The winner card, standings and scorecard, laid out beside the screen for a capture. */
export function ResultPicture({ game, getLabel, onReady }: ResultPictureProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const viewRef = useRef<View>(null);

  function handleLayout() {
    // The layout event can arrive before the native views are mounted.
    requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
  }

  return (
    <View aria-hidden style={[styles.offscreen, { left: -width, width }]}>
      <View
        ref={viewRef}
        testID="result-picture"
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.picture, { backgroundColor: colors.background }]}
      >
        <WinnerCard game={game} getLabel={getLabel} />
        <ResultTables game={game} getLabel={getLabel} />
        <View style={styles.brand}>
          <Logo size={28} />
          <Text variant="subheading">Low Nine</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, pointerEvents: 'none' },
  picture: { gap: 12, padding: SCREEN_MARGIN },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginTop: 4,
  },
});
