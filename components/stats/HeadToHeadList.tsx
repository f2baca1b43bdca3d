import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Meter } from '@/components/ui/Meter';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countHeadToHeadGames, type HeadToHead } from '@/lib/stats/playerStatistics';
import { usePlayerLabels } from '@/lib/store/hooks';

export function HeadToHeadList({ headToHeads }: { headToHeads: readonly HeadToHead[] }) {
  const getLabel = usePlayerLabels();
  if (headToHeads.length === 0)
    return <Footnote>These appear after a full nine holes against someone.</Footnote>;
  return (
    <RowGroup>
      {headToHeads.map((headToHead) => {
        const { opponentId, winCount, tieCount, lossCount } = headToHead;
        return (
          <Row
            key={opponentId}
            leading={<Avatar player={getLabel(opponentId)} />}
            title={getLabel(opponentId).name}
            trailing={
              <Text
                variant="label"
                isTabular
                style={styles.counts}
              >{`${winCount}–${tieCount}–${lossCount}`}</Text>
            }
          >
            <Meter fraction={winCount / countHeadToHeadGames(headToHead)} />
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  counts: { minWidth: 76, textAlign: 'right' },
});
