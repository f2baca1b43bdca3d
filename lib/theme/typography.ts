// Each weight is imported by its own path, or every weight of the family would be bundled.
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Fraunces_600SemiBold,
  Fraunces_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

function createFontStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
) {
  return { fontFamily, fontSize, lineHeight, includeFontPadding: false };
}

export const TEXT_STYLES = StyleSheet.create({
  display: createFontStyle('Fraunces_700Bold', 48, 58),
  title: createFontStyle('Fraunces_700Bold', 34, 42),
  heading: createFontStyle('Fraunces_600SemiBold', 24, 30),
  number: createFontStyle('Fraunces_700Bold', 24, 30),
  subheading: createFontStyle('Fraunces_600SemiBold', 19, 24),
  body: createFontStyle('Inter_400Regular', 16, 23),
  label: createFontStyle('Inter_600SemiBold', 16, 21),
  button: createFontStyle('Inter_700Bold', 16, 21),
  caption: createFontStyle('Inter_400Regular', 13, 18),
  captionStrong: createFontStyle('Inter_600SemiBold', 13, 18),
  small: createFontStyle('Inter_600SemiBold', 11, 14),
  overline: {
    ...createFontStyle('Inter_700Bold', 11, 15),
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  wideOverline: {
    ...createFontStyle('Inter_700Bold', 13, 18),
    letterSpacing: 5,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** A size and line height for text that is scaled to fit artwork. */
export function createFontSize(fontSize: number) {
  return { fontSize, lineHeight: Math.round(fontSize * 1.22) };
}
