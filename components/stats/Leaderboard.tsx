import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Meter } from '@/components/ui/Meter';
import { RowGroup } from '@/components/ui/Panel';
import { RankedAvatar } from '@/components/ui/RankedAvatar';
import { Row } from '@/components/ui/Row';
import { Footnote, Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/numbers';
import { computeLeaderboard, isLowerBetter, METRICS, type Metric } from '@/lib/stats/leaderboard';
import type { Statistics } from '@/lib/stats/statistics';
import { useCurrentTime, usePlayerLabels } from '@/lib/store/hooks';
import { useTheme } from '@/lib/theme/theme';

import { formatMetric, METRIC_EXPLANATIONS, METRIC_LABELS } from './metricText';

const VALUE_CHARACTER_WIDTH = 14;

export function Leaderboard({ statistics }: { statistics: Statistics }) {
  const { getPlayerColor } = useTheme();
  const getLabel = usePlayerLabels();
  const [metric, setMetric] = useState<Metric>('wins');
  const rows = computeLeaderboard(statistics, metric, useCurrentTime());
  const maxValue = Math.max(1, ...rows.map((row) => row.value ?? 0));
  // One width for every value keeps the bars on one scale.
  const valueWidth =
    VALUE_CHARACTER_WIDTH * Math.max(...rows.map((row) => formatMetric(metric, row.value).length)) +
    4;

  return (
    <Section title="All-time leaderboard">
      <SegmentedControl
        label="Sort by"
        values={METRICS}
        labelByValue={METRIC_LABELS}
        selectedValue={metric}
        onSelect={setMetric}
      />
      <Footnote>{METRIC_EXPLANATIONS[metric]}</Footnote>
      <RowGroup>
        {rows.map(({ playerId, rank, value, gameCount }) => {
          const player = getLabel(playerId);
          const isLeader = rank === 1 && (isLowerBetter(metric) || value !== 0);
          return (
            <Row
              key={playerId}
              hasChevron
              isHighlighted={isLeader}
              leading={
                <RankedAvatar player={player} rank={rank} rows={rows} isHighlighted={isLeader} />
              }
              title={player.name}
              subtitle={formatCount(gameCount, 'game')}
              trailing={
                <Text
                  variant="number"
                  color={isLeader ? 'accentText' : 'text'}
                  style={[styles.value, { minWidth: valueWidth }]}
                >
                  {formatMetric(metric, value)}
                </Text>
              }
              onPress={() => router.push(`/player/${playerId}`)}
            >
              <Meter
                fraction={Math.max(0, value ?? 0) / maxValue}
                color={getPlayerColor(player.colorIndex)}
              />
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { textAlign: 'right' },
});
