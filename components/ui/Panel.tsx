import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';

interface PanelProps extends ViewProps {
  /** Gives the panel a gold outline and tint. */
  isHighlighted?: boolean;
}

export function Panel({ isHighlighted = false, style, children, ...props }: PanelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, isHighlighted && styles.highlighted, style]} {...props}>
      {isHighlighted && (
        <LinearGradient
          colors={[colors.accentTint, colors.surface]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.7, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

/** A panel of rows. Every row has a top border, and the panel clips the first row's. */
export function RowGroup({ children, ...props }: ViewProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Panel {...props}>
      <View style={styles.rows}>{children}</View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent },
  rows: { marginTop: -1 },
}));
