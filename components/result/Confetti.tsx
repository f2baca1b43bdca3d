import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { DARK_PLAYER_COLORS, GOLD } from '@/lib/theme/colors';

const PIECE_COUNT = 80;
const PIECE_COLORS = [
  GOLD.highlight,
  GOLD.light,
  GOLD.bright,
  GOLD.base,
  GOLD.dark,
  ...DARK_PLAYER_COLORS,
];
/** The time at which the medallion reaches its full size. */
const START_DELAY_MS = 450;

/** Fires once with a success haptic, then unmounts its pieces. */
export function Confetti() {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      playSuccessHaptic();
      setIsRunning(true);
    }, START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isRunning || isMotionReduced) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.overlay}>
      <ConfettiCannon
        fadeOut
        count={PIECE_COUNT}
        colors={PIECE_COLORS}
        origin={{ x: width / 2, y: -20 }}
        explosionSpeed={350}
        fallSpeed={2400}
        onAnimationEnd={() => setIsRunning(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
