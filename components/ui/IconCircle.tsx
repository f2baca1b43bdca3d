import { View } from 'react-native';

import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { Icon, type IconName } from './Icon';

/** Takes the position of an avatar in a row that has no single player. */
export function IconCircle({ icon }: { icon: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={icon} size={18} color="textMuted" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
