import { memo, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { GOLD } from '@/lib/theme/colors';

interface GlowProps {
  opacity: number;
  /** The absolute bounds of the glow within its parent. */
  style: StyleProp<ViewStyle>;
}

export const Glow = memo(function Glow({ opacity, style }: GlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={GOLD.base} stopOpacity={opacity} />
            <Stop offset={1} stopColor={GOLD.base} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
