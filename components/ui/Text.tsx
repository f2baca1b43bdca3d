import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

const MAX_TEXT_SCALE = 2;
/** Headings are large already, so the system text size enlarges them only up to this size. */
const MAX_SCALED_FONT_SIZE = 36;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width. Inter supports it and Fraunces does not. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const maxScale = Math.max(1, Math.min(MAX_TEXT_SCALE, MAX_SCALED_FONT_SIZE / textStyle.fontSize));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        textStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
