import { StyleSheet, View } from 'react-native';

import type { PlayerLabel } from '@/lib/rules/playerLabels';
import { RADIUS } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/theme';
import { createFontSize } from '@/lib/theme/typography';

import { Text } from './Text';

const TINT_ALPHA_HEX = '1A';

/** Initials sized for a circle of `diameter`. */
export function Initials({
  initials,
  diameter,
  color,
}: {
  initials: string;
  diameter: number;
  color: string;
}) {
  const fontSize = diameter * (Array.from(initials).length > 1 ? 0.38 : 0.5);
  return (
    <Text
      variant="number"
      allowFontScaling={false}
      numberOfLines={1}
      style={[createFontSize(fontSize), { color }]}
    >
      {initials}
    </Text>
  );
}

/** Decorative: the player's name is always beside it or in the accessible name. */
export function Avatar({ player, size = 38 }: { player: PlayerLabel; size?: number }) {
  const color = useTheme().getPlayerColor(player.colorIndex);
  const circleStyle = {
    width: size,
    height: size,
    borderColor: color,
    backgroundColor: color + TINT_ALPHA_HEX,
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <Initials initials={player.initials} diameter={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.25,
    borderRadius: RADIUS.pill,
  },
});
