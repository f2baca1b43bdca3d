import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';

import { Text } from './Text';

/** Content under a diamond mark, a title in spaced capitals and a hairline. */
export function Section({ title, children }: { title: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.line}>
        <View style={styles.diamond} />
        <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </Text>
        <View style={styles.hairline} />
      </View>
      {children}
    </View>
  );
}

export function DiamondDivider() {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={[styles.hairline, styles.goldHairline]} />
      <View style={styles.diamond} />
      <View style={[styles.hairline, styles.goldHairline]} />
    </View>
  );
}

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="textMuted" isCentered>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 10, paddingTop: 8 },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  diamond: {
    width: 6,
    height: 6,
    marginHorizontal: 1,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
  hairline: { flex: 1, height: 1, backgroundColor: colors.border },
  goldHairline: { backgroundColor: colors.accent, opacity: 0.35 },
}));
