import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openRunningGame } from '@/components/shell/navigation';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatList } from '@/lib/format/gameText';
import type { PlayerLabel } from '@/lib/rules/playerLabels';
import { useActions } from '@/lib/store/hooks';
import { DENSE_TEXT_SCALE } from '@/lib/theme/metrics';

import { DealerPicker } from './DealerPicker';
import { DrawTile, TILE_GAP } from './DrawTile';
import { useDealerDraw } from './useDealerDraw';

const METHODS = ['draw', 'pick'] as const;
const METHOD_LABELS = { draw: 'Draw for me', pick: "I'll pick" };

function DealerStatus({ title, subtitle }: { title: string; subtitle: string }) {
  useAnnouncement(`${title}. ${subtitle}`);
  return (
    <View accessible style={styles.status}>
      <Text variant="heading" color="accentText" isCentered maxFontSizeMultiplier={1}>
        {title}
      </Text>
      <Text color="textMuted" isCentered maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
        {subtitle}
      </Text>
    </View>
  );
}

export function DealerScreen({ players }: { players: readonly PlayerLabel[] }) {
  const { startGame } = useActions();
  const draw = useDealerDraw(players.length);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('draw');
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  const dealerIndex = method === 'draw' ? draw.dealerSeatIndex : pickedIndex;
  const getName = (seatIndex: number) => players[seatIndex % players.length]?.name ?? '';

  function describeStatus() {
    if (dealerIndex !== null) {
      return {
        title: `${getName(dealerIndex)} deals`,
        subtitle: `${getName(dealerIndex + 1)} plays first`,
      };
    }
    if (method === 'pick')
      return { title: 'Pick the dealer', subtitle: 'The next seat plays first' };
    if (!draw.isRedrawing)
      return { title: 'Everyone draws', subtitle: 'The lowest card wins the deal' };
    return {
      title: 'Tied for lowest',
      subtitle: `${formatList(draw.candidateIndexes.map(getName))} draw again`,
    };
  }

  function confirmDealer() {
    if (dealerIndex !== null) openRunningGame(startGame(dealerIndex).id);
  }

  const footer = (
    <>
      <DealerStatus {...describeStatus()} />
      <ButtonRow>
        {method === 'draw' && (
          <Button
            variant="secondary"
            label="Draw again"
            icon="shuffle"
            onPress={draw.restartDraw}
          />
        )}
        <Button label="Confirm" isDisabled={dealerIndex === null} onPress={confirmDealer} />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<Header title="Who deals first?" />} footer={footer}>
      <SegmentedControl
        label="How to choose the dealer"
        values={METHODS}
        labelByValue={METHOD_LABELS}
        selectedValue={method}
        onSelect={setMethod}
      />
      {method === 'draw' ? (
        <View style={styles.tiles}>
          {players.map((player, seatIndex) => (
            <DrawTile
              key={player.id}
              name={player.name}
              values={draw.revealedCards
                .filter((card) => card.seatIndex === seatIndex)
                .map((card) => card.value)}
              playerCount={players.length}
              isCandidate={draw.candidateIndexes.includes(seatIndex)}
              isDealer={seatIndex === dealerIndex}
            />
          ))}
        </View>
      ) : (
        <DealerPicker
          players={players}
          selectedId={pickedIndex === null ? undefined : players[pickedIndex]?.id}
          onSelect={(player) => setPickedIndex(players.indexOf(player))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    rowGap: 10,
  },
  status: { gap: 2, paddingBottom: 4 },
});
