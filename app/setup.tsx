import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { EmptySeats } from '@/components/setup/EmptySeats';
import { NameField } from '@/components/setup/NameField';
import { RegularChips } from '@/components/setup/RegularChips';
import { SeatList } from '@/components/setup/SeatList';
import { usePlayerEntry } from '@/components/setup/usePlayerEntry';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Footnote, Section } from '@/components/ui/Section';
import { ROSTER_ERROR_MESSAGES } from '@/lib/format/errorText';
import { isValidPlayerCount } from '@/lib/rules/game';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT, type Player } from '@/lib/rules/types';
import { useActions, useAppState, useRegularPlayers } from '@/lib/store/hooks';
import { getSetupPlayers } from '@/lib/store/selectors';

export default function SetupRoute() {
  const players = useAppState(useShallow(getSetupPlayers));
  const regularPlayers = useRegularPlayers();
  const { setSetupPlayers } = useActions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const seatedIds = players.map((player) => player.id);
  const isFull = players.length >= MAX_PLAYER_COUNT;
  const canStart = isValidPlayerCount(players.length);
  const { fieldProps, submitPlayer, submitName, clearError } = usePlayerEntry({
    takenNames: players.map((player) => player.name),
    findRefusal: () => (isFull ? ROSTER_ERROR_MESSAGES.player_limit : null),
    onAccept: (player) => setSetupPlayers([...players, player]),
  });

  function unseatPlayer({ id }: Player) {
    clearError();
    setSetupPlayers(players.filter((player) => player.id !== id));
  }

  function togglePlayer(player: Player) {
    if (seatedIds.includes(player.id)) unseatPlayer(player);
    else submitPlayer(player);
  }

  /** A name that is typed but not yet added is seated first, unless it has been refused already. */
  function openDealerDraw() {
    const hasPendingName = fieldProps.name.trim() !== '' && fieldProps.errorMessage === null;
    if (hasPendingName && !submitName()) return;
    Keyboard.dismiss();
    router.push('/dealer');
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title="Who's playing?" />}
      footer={<Button label="Start" isDisabled={!canStart} onPress={openDealerDraw} />}
    >
      <NameField {...fieldProps} />
      <RegularChips players={regularPlayers} selectedIds={seatedIds} onPress={togglePlayer} />
      <Section title={`Seating order · ${players.length} of ${MAX_PLAYER_COUNT}`}>
        {players.length > 0 && (
          <SeatList
            players={players}
            scrollRef={scrollRef}
            onReorder={setSetupPlayers}
            onRemove={unseatPlayer}
          />
        )}
        <EmptySeats playerCount={players.length} />
        <Footnote>
          {canStart
            ? 'Drag to match the table, going clockwise.'
            : `Add ${MIN_PLAYER_COUNT} to ${MAX_PLAYER_COUNT} players to start.`}
        </Footnote>
      </Section>
    </Screen>
  );
}
