import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GOLD, type ColorName } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_LABEL_SCALE = 1.5;
/** Half of this width fits the longest label that shares a row. */
const MIN_EQUAL_ROW_WIDTH = 350;

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'onDangerFill',
  plain: 'accentText',
  plainDestructive: 'danger',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient colors={GOLD.buttonGradient} style={StyleSheet.absoluteFill} />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="button"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Sets buttons side by side: in equal halves where there is room, and stacked where there is none. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { contentWidth, fontScale } = useLayout();
  const hasEqualWidths = contentWidth / fontScale >= MIN_EQUAL_ROW_WIDTH;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) =>
          button && <View style={[styles.cell, hasEqualWidths && styles.equalCell]}>{button}</View>,
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  equalCell: { flexBasis: 0 },
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.surfaceRaised },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.dangerFill },
  plain: { minHeight: MIN_TARGET_SIZE },
  plainDestructive: { minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1 },
}));
