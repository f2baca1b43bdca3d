import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';

import { Panel } from '@/components/ui/Panel';
import { Footnote, Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { computeDeficitSeries } from '@/lib/rules/highlights';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { HOLE_COUNT, HOLE_NUMBERS, type Game } from '@/lib/rules/types';
import { useTheme } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { CHART_HEIGHT, computeChartLayout } from './chartLayout';

const LABEL_SIZE = 40;

function ChartLabel({ x, y, text, color }: { x: number; y: number; text: string; color?: string }) {
  return (
    <View style={[styles.label, { left: x - LABEL_SIZE / 2, top: y - LABEL_SIZE / 2 }]}>
      <Text
        variant={color ? 'captionStrong' : 'small'}
        color="textMuted"
        allowFontScaling={false}
        style={color ? { color } : null}
      >
        {text}
      </Text>
    </View>
  );
}

export function DeficitChart({ game, getLabel }: { game: Game; getLabel: LabelLookup }) {
  const { colors, getPlayerColor } = useTheme();
  const { contentWidth } = useLayout();
  const series = computeDeficitSeries(game);
  if (series.length === 0) return null;

  const { ticks, lines, getX, getY } = computeChartLayout(series, contentWidth);
  const getLineColor = (playerId: string) => getPlayerColor(getLabel(playerId).colorIndex);
  const description = series
    .map(({ playerId, deficits }) => `${getLabel(playerId).name}: ${deficits.join(', ')}`)
    .join('. ');
  const endX = getX(HOLE_COUNT);

  return (
    <Section title="Strokes behind the leader">
      <Panel accessible role="img" aria-label={`Strokes behind after each hole. ${description}`}>
        <Svg width={contentWidth} height={CHART_HEIGHT}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1={getX(1)}
              x2={endX}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
            />
          ))}
          {[...lines].reverse().map(({ playerId, points, endY }) => (
            <G key={playerId}>
              <Polyline
                points={points}
                fill="none"
                stroke={getLineColor(playerId)}
                strokeWidth={game.winnerIds.includes(playerId) ? 3.5 : 1.75}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Circle
                cx={endX}
                cy={endY}
                r={4.5}
                fill={getLineColor(playerId)}
                stroke={colors.surface}
              />
            </G>
          ))}
        </Svg>
        {ticks.map((tick) => (
          <ChartLabel key={tick} x={28} y={getY(tick)} text={tick === 0 ? 'Lead' : `+${tick}`} />
        ))}
        {HOLE_NUMBERS.map((holeNumber) => (
          <ChartLabel
            key={holeNumber}
            x={getX(holeNumber)}
            y={CHART_HEIGHT - 22}
            text={String(holeNumber)}
          />
        ))}
        {lines.map(({ playerId, labelY }) => (
          <ChartLabel
            key={playerId}
            x={endX + 21}
            y={labelY}
            text={getLabel(playerId).initials}
            color={getLineColor(playerId)}
          />
        ))}
      </Panel>
      {series.length < game.seats.length && (
        <Footnote>Only players who played all nine holes.</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
