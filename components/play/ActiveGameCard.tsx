import { View } from 'react-native';

import { GameClock } from '@/components/scorecard/GameClock';
import { openScorecard } from '@/components/shell/navigation';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatLead } from '@/lib/format/gameText';
import { getDealerId, getFirstPlayerId } from '@/lib/rules/dealer';
import { countCompletedHoles, getCurrentHole, getOpenHole } from '@/lib/rules/holes';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { getLead } from '@/lib/rules/standings';
import { HOLE_COUNT, HOLE_NUMBERS, type Game } from '@/lib/rules/types';
import { useSeatLabels } from '@/lib/store/hooks';
import { createThemedStyles } from '@/lib/theme/theme';

function describeNextStep(game: Game, getLabel: LabelLookup): string {
  const openHole = getOpenHole(game);
  if (openHole === null)
    return game.status === 'tiebreak'
      ? 'Play one more hole, or share the win'
      : 'Only one player is left';
  const dealer = getLabel(getDealerId(game, openHole));
  return `${dealer.name} deals · ${getLabel(getFirstPlayerId(game, openHole)).name} plays first`;
}

export function ActiveGameCard({ game }: { game: Game }) {
  const styles = useStyles();
  const getLabel = useSeatLabels(game);
  const lead = getLead(game);
  const [leaderId, tiedLeaderId] = lead?.playerIds ?? [];
  const currentHole = getCurrentHole(game);
  const completedHoleCount = countCompletedHoles(game);

  return (
    <Panel isHighlighted style={styles.card}>
      <View style={styles.topLine}>
        <Text variant="overline" color="accentText">
          Game in progress
        </Text>
        <GameClock game={game} />
      </View>
      {game.status === 'tiebreak' ? (
        <Text variant="display">Tiebreak</Text>
      ) : (
        <Text variant="display">
          Hole {currentHole}
          <Text variant="display" color="textMuted" style={styles.holeCount}>
            /{HOLE_COUNT}
          </Text>
        </Text>
      )}
      <View style={styles.progress}>
        {HOLE_NUMBERS.map((holeNumber) => (
          <View
            key={holeNumber}
            style={[
              styles.step,
              holeNumber === currentHole && styles.currentStep,
              holeNumber <= completedHoleCount && styles.completedStep,
            ]}
          />
        ))}
      </View>
      <View accessible style={styles.lead}>
        {leaderId !== undefined && tiedLeaderId === undefined ? (
          <Avatar player={getLabel(leaderId)} />
        ) : (
          <IconCircle icon="people" />
        )}
        <View style={styles.leadText}>
          <Text variant="label">{formatLead(lead, getLabel)}</Text>
          <Text variant="caption" color="textMuted">
            {describeNextStep(game, getLabel)}
          </Text>
        </View>
      </View>
      <Button label="Resume" icon="play" onPress={() => openScorecard(game.id)} />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, padding: 20 },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  holeCount: { fontSize: 24 },
  progress: { flexDirection: 'row', gap: 4 },
  step: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.border },
  currentStep: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.accent },
  completedStep: { backgroundColor: colors.accent },
  lead: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: 8 },
  leadText: { flex: 1 },
}));
