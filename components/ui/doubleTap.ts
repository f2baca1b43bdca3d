// Double taps are detected by position, not by control, because the second tap can land on a
// control that the first one has just put under the finger.
import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 16;

let lastTap: { pageX: number; pageY: number; time: number } | null = null;

export function isDoubleTap({ pageX, pageY }: NativeTouchEvent): boolean {
  return (
    lastTap !== null &&
    performance.now() - lastTap.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

export function recordTap({ pageX, pageY }: NativeTouchEvent, isRepeatable: boolean): void {
  lastTap = isRepeatable ? null : { pageX, pageY, time: performance.now() };
}
