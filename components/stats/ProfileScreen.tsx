import { StyleSheet, View } from 'react-native';

import { openResult } from '@/components/shell/navigation';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Avatar } from '@/components/ui/Avatar';
import { FigureRow, type Figure } from '@/components/ui/FigureRow';
import { Header } from '@/components/ui/Header';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCount, formatScore, NO_VALUE } from '@/lib/format/numbers';
import type { PersonalRecord } from '@/lib/stats/playerStatistics';
import { countClubhouseTitles } from '@/lib/stats/statistics';
import { useCurrentTime, usePlayerLabels, useStatistics } from '@/lib/store/hooks';

import { FormTiles } from './FormTiles';
import { HeadToHeadList } from './HeadToHeadList';
import { formatMetric } from './metricText';

/** A longer name is set in the smaller heading size. */
const MAX_TITLE_NAME_LENGTH = 10;

function createRecordFigure(
  label: string,
  record: PersonalRecord | null,
  valuePrefix = '',
): Figure {
  if (!record) return { label, value: NO_VALUE };
  return {
    label,
    value: valuePrefix + formatScore(record.value),
    onPress: () => openResult(record.gameId),
  };
}

export function ProfileScreen({ playerId }: { playerId: string }) {
  const statistics = useStatistics();
  const getLabel = usePlayerLabels();
  const titleCount = countClubhouseTitles(statistics, playerId, useCurrentTime());
  const profile = statistics.players.find((candidate) => candidate.playerId === playerId);
  if (!profile)
    return (
      <NotFoundScreen title="No games to show" message="This player is in no finished game." />
    );

  const player = getLabel(playerId);
  return (
    <Screen header={<Header />}>
      <View style={styles.identity}>
        <Avatar player={player} size={68} />
        <View style={styles.identityText}>
          <Text
            role="heading"
            variant={player.name.length > MAX_TITLE_NAME_LENGTH ? 'subheading' : 'title'}
          >
            {player.name}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
          >{`${formatCount(profile.gameCount, 'game')} · ${formatCount(titleCount, 'clubhouse title')}`}</Text>
        </View>
      </View>
      <Panel isHighlighted style={styles.figures}>
        <FigureRow
          figures={[
            { label: 'Wins', value: formatMetric('wins', profile.winCount) },
            { label: 'Average', value: formatMetric('average', profile.average) },
            { label: 'Consistency', value: formatMetric('consistency', profile.consistency) },
          ]}
        />
      </Panel>
      <Section title="Form · last five games">
        <FormTiles form={profile.form} />
      </Section>
      <Section title="Records">
        <Panel style={styles.figures}>
          <FigureRow
            figures={[
              createRecordFigure('Best hole', profile.bestHole),
              createRecordFigure('Best round', profile.bestRound),
              createRecordFigure('Biggest win', profile.biggestWin, 'by '),
            ]}
          />
        </Panel>
      </Section>
      <Section title="Head-to-head · won, tied, lost">
        <HeadToHeadList headToHeads={profile.headToHeads} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16, marginTop: -8 },
  identityText: { flex: 1 },
  figures: { paddingVertical: 14 },
});
