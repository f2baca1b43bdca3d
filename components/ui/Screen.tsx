// Owns the insets, the keyboard and the scrolling of every screen.
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glow } from '@/components/artwork/Glow';
import { NoticeList } from '@/components/shell/NoticeList';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/theme';

const FOOTER_PADDING = 12;

interface ScreenProps {
  header?: ReactNode;
  /** The primary actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** True when the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(isTab ? 0 : insets.bottom, FOOTER_PADDING);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {isDark && <Glow opacity={0.16} style={styles.glow} />}
      {header}
      <NoticeList />
      {isScrollable ? (
        <Animated.ScrollView
          ref={scrollRef}
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
        >
          {children}
        </Animated.ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  glow: { top: -200, left: -80, right: -80, height: 400 },
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
  },
  footer: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
