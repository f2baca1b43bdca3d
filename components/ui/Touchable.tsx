import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';

import { isDoubleTap, recordTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Controls scale under the finger. Rows, which fill their panel, are highlighted. */
  feedback?: 'scale' | 'highlight' | 'none';
  /** Accepts two quick taps as two presses, as a keypad must. */
  isRepeatable?: boolean;
}

export function Touchable({
  onPress,
  style,
  feedback = 'scale',
  isRepeatable = false,
  ...props
}: TouchableProps) {
  const styles = useStyles();

  function handlePress({ nativeEvent }: GestureResponderEvent) {
    if (isDoubleTap(nativeEvent)) return;
    recordTap(nativeEvent, isRepeatable);
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { opacity: 0.8, transform: [{ scale: 0.96 }] },
  highlight: { backgroundColor: colors.surfaceRaised },
  none: {},
}));
