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
const MIN_BAR_FRACTION = 0.3;

/** The best of `values` has the longest bar, whichever direction is better. */
function getBarFraction(metric: Metric, value: number, values: readonly number[]): number {
  if (!isLowerBetter(metric)) return value / Math.max(1, ...values);
  const bestValue = Math.min(...values);
  const range = Math.max(...values) - bestValue;
  return range === 0 ? 1 : 1 - ((1 - MIN_BAR_FRACTION) * (value - bestValue)) / range;
}

export function Leaderboard({ statistics }: { statistics: Statistics }) {
  const { getPlayerColor } = useTheme();
  const getLabel = usePlayerLabels();
  const [metric, setMetric] = useState<Metric>('wins');
  const rows = computeLeaderboard(statistics, metric, useCurrentTime());
  const values = rows.map((row) => row.value).filter((value) => value !== null);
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
                fraction={value === null ? 0 : getBarFraction(metric, value, values)}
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
