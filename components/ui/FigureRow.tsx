import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_FIGURE_WIDTH = 95;

export interface Figure {
  label: string;
  value: string;
  onPress?: () => void;
}

/** Large numbers with labels, side by side, or stacked at large text sizes. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  const styles = useStyles();
  const { contentWidth, fontScale, isNarrow } = useLayout();
  const isStacked = contentWidth / fontScale < figures.length * MIN_FIGURE_WIDTH;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {figures.map(({ label, value, onPress }, index) => {
        const style = [
          styles.figure,
          !isStacked && [styles.rowFigure, index > 0 && styles.divided],
        ];
        const content = (
          <>
            <Text variant="number">{value}</Text>
            <Text
              variant="overline"
              color={onPress ? 'accentText' : 'textMuted'}
              isCentered
              style={isNarrow ? styles.narrowLabel : styles.label}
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
  rowFigure: { flex: 1 },
  figure: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  narrowLabel: { fontSize: 10, letterSpacing: 0.3 },
  label: { letterSpacing: 0.5 },
}));
