import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GOLD } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';
import { DARK_THEME, ThemeContext } from '@/lib/theme/theme';

export const FRAME_PADDING = 20;
const INNER_FRAME_INSET = 7;

/** The double gold frame of the winner card. Its content is black and gold in both themes. */
export function GoldFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.shadow}>
      <View style={styles.frame}>
        <ThemeContext value={DARK_THEME}>{children}</ThemeContext>
        <View style={styles.innerFrame} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: GOLD.base,
    boxShadow: `0 8px 24px ${GOLD.base}33`,
  },
  frame: {
    gap: 8,
    paddingHorizontal: FRAME_PADDING,
    paddingTop: 26,
    paddingBottom: 22,
    borderRadius: RADIUS.card - 1,
    backgroundColor: GOLD.winnerCardGradient[1],
    overflow: 'hidden',
    // A stacking context keeps the rays, which have a negative zIndex, above this background.
    isolation: 'isolate',
  },
  innerFrame: {
    position: 'absolute',
    inset: INNER_FRAME_INSET,
    borderRadius: RADIUS.card - INNER_FRAME_INSET,
    borderWidth: 1,
    borderColor: `${GOLD.base}55`,
    pointerEvents: 'none',
  },
});
