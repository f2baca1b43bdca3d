import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Logo } from '@/components/artwork/Logo';
import { formatScore } from '@/lib/format/numbers';
import type { CardValue } from '@/lib/rules/deck';
import { CARD_COLORS, GOLD } from '@/lib/theme/colors';
import { createFontSize } from '@/lib/theme/typography';

import { Text } from './Text';

export const CARD_ASPECT_RATIO = 74 / 92;

export function getCardShape(width: number) {
  return { width, height: width / CARD_ASPECT_RATIO, borderRadius: width * 0.13 };
}

function getNumeralColor(value: CardValue): string {
  if (value < 0) return GOLD.ink;
  if (value <= 4) return CARD_COLORS.low;
  return value <= 8 ? CARD_COLORS.middle : CARD_COLORS.high;
}

/** Decorative: whatever shows the card names its value. */
export const PlayingCard = memo(function PlayingCard({
  value,
  width,
}: {
  value: CardValue;
  width: number;
}) {
  const shape = getCardShape(width);
  const color = getNumeralColor(value);
  const gradient = value < 0 ? CARD_COLORS.goldGradient : CARD_COLORS.ivoryGradient;
  return (
    <View aria-hidden style={[shape, styles.shadow]}>
      <LinearGradient colors={gradient} style={[shape, styles.face]}>
        <Svg
          viewBox="0 0 74 92"
          preserveAspectRatio="none"
          width={shape.width}
          height={shape.height}
          style={StyleSheet.absoluteFill}
        >
          <Path fill={color} opacity={0.22} d="M0 72Q20 62 42 72T74 70V92H0Z" />
          <Path fill={color} opacity={0.85} d="M0 84Q30 84 46 78T74 78V92H0Z" />
          <Path fill={color} d="M56 77V59h1.3l9 3.5-9 3.5v11z" />
        </Svg>
        <Text
          variant="number"
          allowFontScaling={false}
          style={[createFontSize(width * 0.54), { color, marginBottom: width * 0.24 }]}
        >
          {formatScore(value)}
        </Text>
      </LinearGradient>
    </View>
  );
});

export function CardBack({ width }: { width: number }) {
  return (
    <LinearGradient
      colors={GOLD.winnerCardGradient}
      style={[getCardShape(width), styles.face, styles.back]}
    >
      <Logo size={width * 0.6} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 0 0 0.5px #2A1F0430, 0 2px 5px #2A1F0438' },
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  back: { borderWidth: 1, borderColor: GOLD.dark },
});
