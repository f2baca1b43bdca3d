import { StyleSheet, View } from 'react-native';

import { HandPicture } from '@/components/hand/HandPicture';
import { Icon } from '@/components/ui/Icon';
import { Panel, RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatScore } from '@/lib/format/numbers';
import { findBestHand, findComeback, findLeadChanges, type BestHand } from '@/lib/rules/highlights';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import type { Game } from '@/lib/rules/types';
import { useLayout } from '@/lib/theme/useLayout';

function BestHandPanel({ bestHand, getLabel }: { bestHand: BestHand; getLabel: LabelLookup }) {
  const { isNarrow } = useLayout();
  const { entry, playerId, holeNumber } = bestHand;
  return (
    <Panel style={styles.bestHand}>
      <View accessible style={styles.bestHandText}>
        <Text variant="overline" color="accentText">
          Best hand
        </Text>
        <Text variant="title">{formatScore(entry.total)}</Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`${getLabel(playerId).name}, hole ${holeNumber}`}</Text>
      </View>
      {entry.mode === 'cards' ? (
        <HandPicture cards={entry.cards} cardWidth={isNarrow ? 34 : 42} />
      ) : (
        <Icon name="sparkles-outline" size={40} />
      )}
    </Panel>
  );
}

export function Highlights({ game, getLabel }: { game: Game; getLabel: LabelLookup }) {
  const bestHand = findBestHand(game.seats);
  const comeback = findComeback(game);
  const leadChanges = findLeadChanges(game);
  if (!bestHand) return null;

  return (
    <Section title="Highlights">
      <BestHandPanel bestHand={bestHand} getLabel={getLabel} />
      {(comeback ?? leadChanges) && (
        <RowGroup>
          {comeback && (
            <Row
              leading={<Icon name="trending-up" size={24} />}
              title="Comeback"
              subtitle={`${getLabel(comeback.playerId).name} was ${comeback.deficit} behind after hole ${comeback.holeNumber}`}
            />
          )}
          {leadChanges && (
            <Row
              leading={<Icon name="swap-vertical" size={24} />}
              title={`${leadChanges.count} lead changes`}
              subtitle={`${getLabel(leadChanges.lastChange.playerId).name} last took the lead on hole ${leadChanges.lastChange.holeNumber}`}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  bestHand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, padding: 16 },
  bestHandText: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
