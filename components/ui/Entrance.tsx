import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const TIMINGS = {
  slide: { duration: 450, easing: Easing.out(Easing.cubic) },
  zoom: { duration: 520, easing: Easing.out(Easing.back(2)) },
  flip: { duration: 240, easing: Easing.out(Easing.quad) },
};
const SLIDE_DISTANCE = 40;

interface EntranceProps {
  effect: keyof typeof TIMINGS;
  delayMs?: number;
  isAnimated?: boolean;
  children: ReactNode;
}

/** Animates `children` in once. Under Reduce Motion, Reanimated skips to the end. */
export function Entrance({ effect, delayMs = 0, isAnimated = true, children }: EntranceProps) {
  const progress = useSharedValue(isAnimated ? 0 : 1);

  useEffect(
    () => progress.set(withDelay(delayMs, withTiming(1, TIMINGS[effect]))),
    [progress, delayMs, effect],
  );

  const animatedStyle = useAnimatedStyle(() => {
    const value = progress.get();
    const transforms = {
      slide: { translateY: (1 - value) * SLIDE_DISTANCE },
      zoom: { scale: 0.3 + 0.7 * value },
      flip: { scaleX: 0.05 + 0.95 * value },
    };
    return { opacity: Math.min(1, value * 2), transform: [transforms[effect]] };
  });
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
