import { StyleSheet, View } from 'react-native';

import { NO_VALUE } from '@/lib/format/numbers';
import type { PlayerLabel } from '@/lib/rules/playerLabels';
import { useLayout } from '@/lib/theme/useLayout';

import { Avatar } from './Avatar';
import { Text } from './Text';

interface RankedAvatarProps {
  player: PlayerLabel;
  rank: number | null;
  /** Every row of the table. A rank that several rows share is shown as "T1". */
  rows: readonly { rank: number | null }[];
  isHighlighted: boolean;
}

export function RankedAvatar({ player, rank, rows, isHighlighted }: RankedAvatarProps) {
  const { isNarrow } = useLayout();
  const tiePrefix = rows.filter((row) => row.rank === rank).length > 1 ? 'T' : '';
  return (
    <View style={styles.row}>
      <Text
        variant="subheading"
        color={isHighlighted ? 'accentText' : 'textMuted'}
        isCentered
        allowFontScaling={false}
        style={styles.rank}
      >
        {rank === null ? NO_VALUE : `${tiePrefix}${rank}`}
      </Text>
      <Avatar player={player} size={isNarrow ? 30 : 36} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -4 },
  rank: { minWidth: 26 },
});
