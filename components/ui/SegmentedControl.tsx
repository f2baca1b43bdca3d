import { View } from 'react-native';

import { DENSE_TEXT_SCALE, MIN_TARGET_SIZE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** With more segments than this, each is as wide as its label needs. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  labelByValue: Readonly<Record<Value, string>>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  labelByValue,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              values.length <= MAX_EQUAL_SEGMENT_COUNT && styles.equalSegment,
            ]}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="captionStrong"
              color={isSelected ? 'accentText' : 'textMuted'}
              maxFontSizeMultiplier={DENSE_TEXT_SCALE}
            >
              {labelByValue[value]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  equalSegment: { flexBasis: 0 },
  selection: {
    position: 'absolute',
    inset: 2,
    borderRadius: RADIUS.control - 3,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
