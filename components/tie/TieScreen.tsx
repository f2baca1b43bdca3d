import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StandingsList } from '@/components/result/StandingsList';
import { openNewResult, returnToScorecard } from '@/components/shell/navigation';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { DiamondDivider, Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatScore } from '@/lib/format/numbers';
import { hasPlayoffHole } from '@/lib/rules/holes';
import {
  getContenderSeats,
  getNextPlayoffDealerId,
  isAwaitingTieResolution,
  shareWin,
  startPlayoff,
} from '@/lib/rules/outcome';
import { getEntry, getSeatTotal } from '@/lib/rules/seats';
import { PLAYOFF_HOLE, type Game } from '@/lib/rules/types';
import { useActions, useSeatLabels } from '@/lib/store/hooks';
import { useLayout } from '@/lib/theme/useLayout';

export function TieScreen({ game }: { game: Game }) {
  const { updateGame } = useActions();
  const getLabel = useSeatLabels(game);
  const { isNarrow } = useLayout();
  const tiedSeats = getContenderSeats(game);
  const hasTwoContenders = tiedSeats.length === 2;
  const [tiedScore = 0] = tiedSeats.map(
    (seat) => getEntry(seat, PLAYOFF_HOLE)?.total ?? getSeatTotal(seat),
  );
  // Read once, because the choice settles the tie while this screen is still visible.
  const [wasTiedOnOpen] = useState(() => isAwaitingTieResolution(game));
  if (!wasTiedOnOpen) return <NotFoundScreen />;

  function choosePlayoff() {
    updateGame(game.id, startPlayoff);
    returnToScorecard(game.id);
  }

  function chooseSharedWin() {
    updateGame(game.id, shareWin);
    openNewResult(game.id);
  }

  const footer = isAwaitingTieResolution(game) && (
    <>
      <Footnote>{`One more hole, and the lowest score wins.\n${getLabel(getNextPlayoffDealerId(game)).name} would deal.`}</Footnote>
      <Button label="Playoff hole" icon="flag" onPress={choosePlayoff} />
      <Button variant="secondary" label="Share the win" icon="people" onPress={chooseSharedWin} />
    </>
  );

  return (
    <Screen
      header={<Header title={hasPlayoffHole(game) ? 'After the playoff' : 'After nine holes'} />}
      footer={footer}
    >
      <Panel isHighlighted style={styles.panel}>
        <Text variant="wideOverline" color="accentText" isCentered>
          All square
        </Text>
        <Text
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          isCentered
        >{`Tied at ${formatScore(tiedScore)}`}</Text>
        <DiamondDivider />
        <View style={styles.players}>
          {tiedSeats.map(({ playerId }) => (
            <View
              key={playerId}
              style={hasTwoContenders ? styles.largePlayer : styles.compactPlayer}
            >
              <Avatar player={getLabel(playerId)} size={hasTwoContenders ? 84 : 32} />
              <Text variant="label" isCentered={hasTwoContenders} style={styles.name}>
                {getLabel(playerId).name}
              </Text>
            </View>
          ))}
        </View>
      </Panel>
      <StandingsList game={game} getLabel={getLabel} omittedSeats={tiedSeats} />
      <Button
        variant="plain"
        label="Check the scorecard"
        onPress={() => returnToScorecard(game.id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, paddingHorizontal: 20, paddingVertical: 24 },
  players: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    rowGap: 8,
    marginTop: 10,
  },
  largePlayer: { width: '44%', alignItems: 'center', gap: 8 },
  compactPlayer: {
    flexGrow: 1,
    minWidth: '44%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  name: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
