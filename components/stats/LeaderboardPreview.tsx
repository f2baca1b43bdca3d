import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Meter } from '@/components/ui/Meter';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { formatRank } from '@/lib/format/numbers';
import { usePlayerLabels, useRegularPlayers } from '@/lib/store/hooks';
import { useTheme } from '@/lib/theme/theme';

const ROW_COUNT = 5;

/** The user's own players with their figures hidden. It fills the height above the offer. */
export function LeaderboardPreview() {
  const { colors } = useTheme();
  const players = useRegularPlayers();
  const getLabel = usePlayerLabels();
  return (
    <View aria-hidden style={styles.preview}>
      <RowGroup style={styles.rows}>
        {Array.from({ length: ROW_COUNT }, (_, index) => {
          const player = players[index];
          return (
            <Row
              key={index}
              leading={
                player ? <Avatar player={getLabel(player.id)} /> : <IconCircle icon="person" />
              }
              title={player?.name ?? formatRank(index + 1)}
              trailing={<Icon name="lock-closed" size={18} />}
            >
              <Meter fraction={0} />
            </Row>
          );
        })}
      </RowGroup>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 72, marginBottom: -12, overflow: 'hidden' },
  rows: { position: 'absolute', top: 0, left: 0, right: 0 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '45%' },
});
