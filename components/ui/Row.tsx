import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** A value at the end of the row. At large text sizes it moves under the text. */
  trailing?: ReactNode;
  /** The state of a row that is a radio button or a switch. */
  indicator?: ReactNode;
  /** Shown under the text. */
  children?: ReactNode;
  hasChevron?: boolean;
  isHighlighted?: boolean;
}

/** One row of a `RowGroup`. It is a button when it has `onPress`. */
export function Row({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textMuted',
  leading,
  trailing,
  indicator,
  children,
  hasChevron = false,
  isHighlighted = false,
  ...touchableProps
}: RowProps) {
  const styles = useStyles();
  const { hasLargeText, isNarrow } = useLayout();
  const { onPress, disabled } = touchableProps;
  const style = [styles.row, isNarrow && styles.narrowRow, isHighlighted && styles.highlighted];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text
          variant="label"
          color={disabled ? 'textMuted' : titleColor}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {hasLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!hasLargeText && trailing}
      {indicator}
      {hasChevron && !disabled && !(isNarrow && trailing) && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable feedback="highlight" style={style} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** One option of a `RowGroup` with the role `radiogroup`. */
export function RadioRow({ isSelected, ...props }: RowProps & { isSelected: boolean }) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      indicator={indicator}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  narrowRow: { gap: 8, paddingHorizontal: 12 },
  narrowTitle: { fontSize: 15 },
  highlighted: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    marginTop: 4,
  },
}));
