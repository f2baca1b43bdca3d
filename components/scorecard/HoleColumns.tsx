import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/lib/theme/useLayout';

const MIN_COLUMN_WIDTH = 28;
const WRAPPED_COLUMN_COUNT = 5;

/** One equal column for each hole. With text too large for one line, the holes take two. */
export function HoleColumns({ children }: { children: ReactElement[] }) {
  const { contentWidth, fontScale } = useLayout();
  if (children.length * MIN_COLUMN_WIDTH * fontScale <= contentWidth) {
    return <View style={styles.line}>{children}</View>;
  }
  return (
    <>
      <View style={styles.line}>{children.slice(0, WRAPPED_COLUMN_COUNT)}</View>
      <View style={styles.line}>
        {children.slice(WRAPPED_COLUMN_COUNT)}
        <View style={{ flex: 2 * WRAPPED_COLUMN_COUNT - children.length }} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingHorizontal: 4 },
});
