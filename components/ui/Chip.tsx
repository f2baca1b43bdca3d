import { MIN_TARGET_SIZE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Chip({
  isSelected = false,
  style,
  ...props
}: TouchableProps & { isSelected?: boolean }) {
  const styles = useStyles();
  return <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
