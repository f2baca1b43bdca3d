import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { Touchable } from './Touchable';

const OPEN_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };
const DISMISS_DRAG_DISTANCE = 64;

/** Slides the sheet out. `onClosed` runs afterwards, so it can navigate or change what it showed. */
type CloseSheet = (onClosed?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet requires a BottomSheet ancestor');
  return closeSheet;
}

interface BottomSheetProps {
  /** Called when the sheet has slid out. The parent then unmounts it. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal sheet that opens when it is mounted. */
export function BottomSheet({ onDismiss, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // A link can open another screen while the sheet is up, and a modal would cover it.
  const isFocused = useIsFocused();
  const offset = useSharedValue(windowHeight);
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => offset.set(withTiming(0, OPEN_TIMING)), [offset]);

  const closeSheet: CloseSheet = (onClosed) => {
    if (isClosing) return;
    setIsClosing(true);
    const finishClosing = () => {
      onDismiss();
      onClosed?.();
    };
    offset.set(withTiming(windowHeight, CLOSE_TIMING, () => scheduleOnRN(finishClosing)));
  };

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(closeSheet);
      else offset.set(withTiming(0, OPEN_TIMING));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => closeSheet()}
    >
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Touchable
            feedback="none"
            aria-label="Dismiss"
            onPress={() => closeSheet()}
            style={styles.scrim}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + 16 }]}
        >
          <Animated.View
            onAccessibilityEscape={() => closeSheet()}
            style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, 12) }, sheetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View testID="sheet-handle" collapsable={false} style={styles.dragArea}>
                <View style={styles.dragHandle} />
              </View>
            </GestureDetector>
            <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  dragArea: { height: 28, alignItems: 'center', paddingTop: 10 },
  dragHandle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.textMuted,
    opacity: 0.5,
  },
}));
