import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DENSE_TEXT_SCALE, MIN_TARGET_SIZE, SCREEN_MARGIN } from '@/lib/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FULL_SIZE_TITLE_LENGTH = 22;

function BackButton() {
  return <IconButton icon="chevron-back" label="Back" onPress={router.back} />;
}

export function CloseButton() {
  return <IconButton icon="close" label="Close" onPress={router.back} />;
}

export function HeaderButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="label" color="accentText" maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function HeaderTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="subheading"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={DENSE_TEXT_SCALE}
      style={[
        styles.titleText,
        children.length > MAX_FULL_SIZE_TITLE_LENGTH && styles.longTitleText,
      ]}
    >
      {children}
    </Text>
  );
}

interface HeaderProps {
  title?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bar of a pushed screen. */
export function Header({ title, leading = <BackButton />, trailing }: HeaderProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.title}>
        {typeof title === 'string' ? <HeaderTitle>{title}</HeaderTitle> : title}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, leading, trailing }: HeaderProps) {
  return (
    <View style={styles.tabBar}>
      {leading}
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  side: { minWidth: 64, alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  title: { flex: 1 },
  titleText: { lineHeight: MIN_TARGET_SIZE / 2 },
  longTitleText: { fontSize: 15, lineHeight: 19 },
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 12 },
  tabBar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
});
