import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { playTapHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { getHandsInPlay } from '@/lib/rules/cardsInPlay';
import { canClearEntry, clearEntry, findHandError, saveEntry } from '@/lib/rules/entries';
import { createEmptyDraft, getHandInput } from '@/lib/rules/handDraft';
import { findOutcomeChange } from '@/lib/rules/outcome';
import { getEntry, getSeat, isActiveSeat } from '@/lib/rules/seats';
import type { EntryAddress, EntryMode, Game, HandInput } from '@/lib/rules/types';
import { useServices } from '@/lib/services/ServicesContext';
import { useActions, useSeatLabels } from '@/lib/store/hooks';
import { getDraftKey } from '@/lib/store/selectors';

import { CardKeypad } from './CardKeypad';
import { CardsDisplay } from './CardsDisplay';
import { HandHeader } from './HandHeader';
import { OutcomeChangeSheet, type PendingCorrection } from './OutcomeChangeSheet';
import { TotalDisplay } from './TotalDisplay';
import { TotalKeypad } from './TotalKeypad';
import { useHandDraft } from './useHandDraft';

interface HandEditorProps {
  game: Game;
  address: EntryAddress;
  onSelectPlayer: (playerId: string) => void;
  onSaved: (savedGame: Game) => void;
}

/** Enters or corrects the hand at `address`. */
export function HandEditor({ game, address, onSelectPlayer, onSaved }: HandEditorProps) {
  const { clock } = useServices();
  const { updateGame, updateSettings, discardHandDraft } = useActions();
  const getLabel = useSeatLabels(game);
  const draftKey = getDraftKey(game.id, address);
  const seat = getSeat(game, address.playerId);
  const entry = getEntry(seat, address.holeNumber);
  const [draft, updateDraft] = useHandDraft(draftKey, entry);
  const [correction, setCorrection] = useState<PendingCorrection | null>(null);

  const hand = getHandInput(draft);
  const error = hand && findHandError(game, address, hand);
  const hands = getHandsInPlay(game, address, draft.cards);

  const selectMode = useCallback(
    (mode: EntryMode) => {
      updateDraft((current) => ({ ...current, mode }));
      updateSettings({ entryMode: mode });
    },
    [updateDraft, updateSettings],
  );

  function saveHand(validHand: HandInput) {
    playTapHaptic();
    const savedGame = updateGame(game.id, (current, now) =>
      saveEntry(current, address, validHand, now),
    );
    discardHandDraft(draftKey);
    onSaved(savedGame);
  }

  function requestSave() {
    if (!hand) return;
    const correctedGame = saveEntry(game, address, hand, clock.getTime());
    const change = findOutcomeChange(game, correctedGame);
    if (change) setCorrection({ ...change, correctedGame });
    else saveHand(hand);
  }

  function closeCorrection() {
    setCorrection(null);
    discardHandDraft(draftKey);
  }

  function clearHand() {
    updateDraft(({ mode }) => createEmptyDraft(mode));
    if (!canClearEntry(game, address)) return;
    updateGame(game.id, (current) => clearEntry(current, address));
    // A player who has left no longer has a hand on this hole.
    if (!isActiveSeat(seat)) router.back();
  }

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <HandHeader
          game={game}
          {...address}
          mode={draft.mode}
          getLabel={getLabel}
          onSelectMode={selectMode}
          onSelectPlayer={onSelectPlayer}
        />
      }
      footer={
        <>
          {draft.mode === 'cards' ? (
            <CardKeypad hands={hands} updateDraft={updateDraft} />
          ) : (
            <TotalKeypad updateDraft={updateDraft} />
          )}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label="Clear"
              onPress={clearHand}
              style={styles.clearButton}
            />
            <Button
              label="Save"
              isDisabled={!hand || error !== null}
              onPress={requestSave}
              style={styles.saveButton}
            />
          </View>
        </>
      }
    >
      {draft.mode === 'cards' ? (
        <CardsDisplay
          draft={draft}
          hands={hands}
          error={error}
          getLabel={getLabel}
          updateDraft={updateDraft}
        />
      ) : (
        <TotalDisplay playerName={getLabel(address.playerId).name} draft={draft} error={error} />
      )}
      {correction && hand && (
        <OutcomeChangeSheet
          game={game}
          correction={correction}
          getLabel={getLabel}
          onConfirm={() => saveHand(hand)}
          onDismiss={closeCorrection}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingTop: 6, paddingBottom: 0 },
  buttons: { flexDirection: 'row', gap: 10 },
  clearButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});
