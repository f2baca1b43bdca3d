import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Figure {
  label: string;
  value: string;
  onPress?: () => void;
}

/** Large numbers with labels, side by side, or stacked at large text sizes. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      {figures.map(({ label, value, onPress }, index) => {
        const style = [styles.figure, index > 0 && !hasLargeText && styles.divided];
        const content = (
          <>
            <Text variant="number">{value}</Text>
            <Text
              variant="overline"
              color={onPress ? 'accentText' : 'textMuted'}
              isCentered
              style={styles.label}
            >
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  column: { gap: 12 },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  label: { letterSpacing: 0.6 },
}));
