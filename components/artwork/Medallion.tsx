import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Initials } from '@/components/ui/Avatar';
import { GOLD } from '@/lib/theme/colors';

import { GoldGradient } from './GoldGradient';

const LEAF_PATH = 'M0 0Q11-8 25 0Q11 8 0 0Z';
/** The points on the stem from which the leaf pairs grow, from the bottom up. */
const LEAF_ORIGINS = [
  '78.4 154.6',
  '60.4 145.7',
  '45.6 132.1',
  '35.3 114.8',
  '30.4 95.3',
  '31.2 75.2',
  '37.6 56.2',
  '49.2 39.8',
];

function LaurelBranch() {
  return (
    <>
      <Path
        d="M106 163Q92 157 78.4 154.6A70 70 0 0 1 49 40"
        fill="none"
        stroke={GOLD.dark}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {LEAF_ORIGINS.map((origin, index) => (
        <G
          key={origin}
          transform={`translate(${origin}) rotate(${168 + index * 16.5}) scale(${1 - index * 0.03})`}
        >
          <Path d={LEAF_PATH} fill={GOLD.bright} />
          <Path d={LEAF_PATH} fill={GOLD.dark} transform="rotate(64)" />
        </G>
      ))}
    </>
  );
}

/** A winner's initials on a gold disc, inside a laurel wreath and under a flag. */
export function Medallion({ initials, width }: { initials: string; width: number }) {
  const gradientId = useId();
  const size = { width, height: width * 0.88 };
  return (
    <View aria-hidden style={[styles.medallion, size]}>
      <Svg viewBox="0 0 200 176" {...size} style={StyleSheet.absoluteFill}>
        <GoldGradient id={gradientId} />
        <LaurelBranch />
        <G transform="translate(200 0) scale(-1 1)">
          <LaurelBranch />
        </G>
        <Path d="M100 42V4" stroke={GOLD.light} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M101 4l27 9.5-27 9.5z" fill={GOLD.bright} />
        <Circle
          cx={100}
          cy={88}
          r={48}
          fill={`url(#${gradientId})`}
          stroke={GOLD.highlight}
          strokeOpacity={0.6}
        />
        <Circle
          cx={100}
          cy={88}
          r={44.5}
          fill="none"
          stroke={GOLD.engraving}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeDasharray="1 2.495"
        />
        <Circle cx={100} cy={88} r={41} fill="none" stroke={GOLD.engraving} strokeOpacity={0.55} />
      </Svg>
      <Initials initials={initials} diameter={width * 0.48} color={GOLD.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignItems: 'center', justifyContent: 'center' },
});
