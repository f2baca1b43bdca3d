import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { StandingsList } from '@/components/result/StandingsList';
import { openNewResult } from '@/components/shell/navigation';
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

export function TieScreen({ game }: { game: Game }) {
  const { updateGame } = useActions();
  const getLabel = useSeatLabels(game);
  const tiedSeats = getContenderSeats(game);
  const [tiedScore = 0] = tiedSeats.map(
    (seat) => getEntry(seat, PLAYOFF_HOLE)?.total ?? getSeatTotal(seat),
  );
  const returnToScorecard = () => router.dismissTo(`/game/${game.id}`);

  function choosePlayoff() {
    updateGame(game.id, startPlayoff);
    returnToScorecard();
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
          variant="display"
          isCentered
          style={styles.score}
        >{`Tied at ${formatScore(tiedScore)}`}</Text>
        <DiamondDivider />
        <View style={styles.players}>
          {tiedSeats.map(({ playerId }) => (
            <View key={playerId} style={styles.player}>
              <Avatar player={getLabel(playerId)} size={tiedSeats.length > 2 ? 56 : 84} />
              <Text variant="label" isCentered>
                {getLabel(playerId).name}
              </Text>
            </View>
          ))}
        </View>
      </Panel>
      <StandingsList game={game} getLabel={getLabel} omittedSeats={tiedSeats} />
      <View>
        <Button variant="plain" label="Check the scorecard" onPress={returnToScorecard} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, paddingHorizontal: 20, paddingVertical: 24 },
  score: { fontSize: 42 },
  players: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
    rowGap: 12,
    marginTop: 10,
  },
  player: { minWidth: 72, maxWidth: '100%', alignItems: 'center', gap: 8 },
});
