import { View } from 'react-native';

import { DENSE_TEXT_SCALE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { Text } from './Text';

export function Badge({ label, isFilled = false }: { label: string; isFilled?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isFilled && styles.filled]}>
      <Text
        variant="small"
        color={isFilled ? 'onAccent' : 'textMuted'}
        maxFontSizeMultiplier={DENSE_TEXT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
