import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

/** A row that is a switch as a whole, so its target is the full width. */
export function SwitchRow({ isOn, ...props }: RowProps & { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return <Row role="switch" aria-checked={isOn} indicator={track} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: 'white',
    boxShadow: '0 1px 3px #00000050',
  },
}));
