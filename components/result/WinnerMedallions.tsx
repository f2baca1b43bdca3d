import { StyleSheet, View } from 'react-native';

import { Glow } from '@/components/artwork/Glow';
import { Logo } from '@/components/artwork/Logo';
import { Medallion } from '@/components/artwork/Medallion';
import { Rays } from '@/components/artwork/Rays';
import { Entrance } from '@/components/ui/Entrance';
import type { PlayerLabel } from '@/lib/rules/playerLabels';
import { useLayout } from '@/lib/theme/useLayout';

import { FRAME_PADDING } from './GoldFrame';

const FIRST_DELAY_MS = 250;
const DELAY_STEP_MS = 70;

interface WinnerMedallionsProps {
  winners: readonly PlayerLabel[];
  maxWidth: number;
  isAnimated?: boolean;
}

/** One medallion for each winner in front of the rays, or the logo when nobody has won. */
export function WinnerMedallions({ winners, maxWidth, isAnimated = false }: WinnerMedallionsProps) {
  const availableWidth = useLayout().contentWidth - 2 * (FRAME_PADDING + 2);
  if (winners.length === 0) {
    return (
      <View style={styles.group}>
        <Glow opacity={0.22} style={styles.glow} />
        <Logo size={maxWidth * 0.55} />
      </View>
    );
  }

  const columnCount = winners.length > 3 ? Math.ceil(winners.length / 2) : winners.length;
  const width = Math.min(maxWidth, Math.floor(availableWidth / Math.min(winners.length, 3)));
  return (
    <View style={[styles.group, { width: columnCount * width + 1 }]}>
      <Rays />
      {winners.map((winner, index) => (
        <Entrance
          key={winner.id}
          effect="zoom"
          delayMs={FIRST_DELAY_MS + index * DELAY_STEP_MS}
          isAnimated={isAnimated}
        >
          <Medallion initials={winner.initials} width={width} />
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    zIndex: -1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  glow: { inset: -120 },
});
