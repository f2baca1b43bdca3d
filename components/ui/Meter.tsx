import { View } from 'react-native';

import { createThemedStyles, useTheme } from '@/lib/theme/theme';

/** A bar filled to `fraction`, from 0 to 1. Decorative: the number is always beside it. */
export function Meter({ fraction, color }: { fraction: number; color?: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: color ?? colors.accent },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, marginTop: 6, borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3 },
}));
