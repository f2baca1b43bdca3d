// The empty, error and loading states.
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Glow } from '@/components/artwork/Glow';
import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function StatusIcon({ name }: { name: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.outerRing}>
      <Glow opacity={0.3} style={styles.glow} />
      <View style={styles.innerRing}>
        <Icon name={name} size={38} />
      </View>
    </View>
  );
}

interface StatusViewProps {
  artwork: ReactNode;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function StatusView({ artwork, title, message, children }: StatusViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>{artwork}</View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingView({ label }: { label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accentText} />
      <Text color="textMuted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 16,
    paddingHorizontal: 4,
  },
  artwork: { alignItems: 'center', marginBottom: 12 },
  message: { alignSelf: 'center', maxWidth: 300 },
  actions: { gap: 10, marginTop: 12 },
  glow: { inset: -56 },
  outerRing: {
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: `${colors.accent}55`,
  },
  innerRing: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
