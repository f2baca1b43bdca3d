import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { forceLeftToRight } from '@/lib/format/textDirection';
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

function getDefaultMaxScale(variant: TextVariant): number {
  const scaleLimit = MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize;
  return Math.max(1, Math.min(MAX_TEXT_SCALE, scaleLimit));
}

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize = 0, lineHeight = 0, ...otherStyles } = StyleSheet.flatten(style);
  return { ...otherStyles, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const maxScale = maxFontSizeMultiplier ?? getDefaultMaxScale(variant);
  const textStyle = [
    TEXT_STYLES[variant],
    { color: colors[color] },
    isCentered && styles.centered,
    isTabular && styles.tabular,
    style,
  ];
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
  const needsManualCap =
    Platform.OS === 'android' && allowFontScaling && PixelRatio.getFontScale() > maxScale;
  return (
    <NativeText
      allowFontScaling={allowFontScaling && !needsManualCap}
      maxFontSizeMultiplier={maxScale}
      style={needsManualCap ? scaleTextStyle(textStyle, maxScale) : textStyle}
      {...props}
    >
      {typeof children === 'string' ? forceLeftToRight(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
