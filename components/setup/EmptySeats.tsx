import { View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { MIN_PLAYER_COUNT } from '@/lib/rules/types';
import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

/** Outlines of the seats that must still be filled before a game can start. */
export function EmptySeats({ playerCount }: { playerCount: number }) {
  const styles = useStyles();
  return Array.from({ length: MIN_PLAYER_COUNT - playerCount }, (_, index) => (
    <View key={index} style={styles.seat}>
      <IconCircle icon="person-outline" />
      <Text color="textMuted" style={styles.text}>{`Seat ${playerCount + index + 1} is free`}</Text>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  seat: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 42,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
