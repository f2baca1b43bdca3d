import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/format/time';
import { getElapsedSeconds } from '@/lib/rules/playTime';
import type { Game } from '@/lib/rules/types';
import { useServices } from '@/lib/services/ServicesContext';

/** The play time. It holds its own tick, so nothing else re-renders each second. */
export function GameClock({ game }: { game: Game }) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(clock.getTime());
      updateTime();
      const intervalId = setInterval(updateTime, 1000);
      return () => clearInterval(intervalId);
    }, [clock]),
  );

  const time = formatClock(getElapsedSeconds(game, now));
  return (
    <View accessible role="timer" aria-label={`Play time ${time}`} style={styles.clock}>
      <Icon name="time-outline" size={15} color="textMuted" />
      <Text variant="caption" color="textMuted" isTabular>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
