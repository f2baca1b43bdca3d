import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { GOLD } from '@/lib/theme/colors';

const RAY_COUNT = 24;
const RAY_LENGTH = 280;

function getRayEnd(rayPosition: number): string {
  const angle = (rayPosition / RAY_COUNT) * 2 * Math.PI;
  return `${(RAY_LENGTH * Math.sin(angle)).toFixed(1)} ${(RAY_LENGTH * Math.cos(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${getRayEnd(index - 0.22)}L${getRayEnd(index + 0.22)}Z`,
).join('');

/** Gold rays on a radial gradient, centred on the parent and extending beyond it. */
export function Rays() {
  const backgroundId = useId();
  const raysId = useId();
  const gradientBounds = { gradientUnits: 'userSpaceOnUse', cx: 0, cy: 0, r: RAY_LENGTH } as const;
  const [centerColor, edgeColor] = GOLD.winnerCardGradient;
  return (
    <View aria-hidden style={styles.rays}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-RAY_LENGTH} ${-RAY_LENGTH} ${2 * RAY_LENGTH} ${2 * RAY_LENGTH}`}
      >
        <Defs>
          <RadialGradient id={backgroundId} {...gradientBounds}>
            <Stop offset={0} stopColor={centerColor} />
            <Stop offset={0.9} stopColor={edgeColor} />
          </RadialGradient>
          <RadialGradient id={raysId} {...gradientBounds}>
            <Stop offset={0} stopColor={GOLD.bright} stopOpacity={0} />
            <Stop offset={0.22} stopColor={GOLD.bright} stopOpacity={0.17} />
            <Stop offset={0.85} stopColor={GOLD.bright} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={RAY_LENGTH} fill={`url(#${backgroundId})`} />
        <Path d={RAYS_PATH} fill={`url(#${raysId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  rays: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 2 * RAY_LENGTH,
    height: 2 * RAY_LENGTH,
    margin: -RAY_LENGTH,
    pointerEvents: 'none',
  },
});
