import { useState } from 'react';

import { formatNameError } from '@/lib/format/errorText';
import { findNameError } from '@/lib/rules/playerName';
import type { Player } from '@/lib/rules/types';
import { useActions } from '@/lib/store/hooks';

interface PlayerEntryOptions {
  takenNames: readonly string[];
  /** Returns the message that refuses `player`, or null to accept them. */
  findRefusal: (player: Player) => string | null;
  onAccept: (player: Player) => void;
}

/** Choosing a player by typed name or by chip. A refused name stays in the field. */
export function usePlayerEntry({ takenNames, findRefusal, onAccept }: PlayerEntryOptions) {
  const { resolvePlayer } = useActions();
  const [name, setName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeName(text: string) {
    setName(text);
    setErrorMessage(null);
  }

  function submitPlayer(player: Player): boolean {
    const refusal = findRefusal(player);
    setErrorMessage(refusal);
    if (refusal === null) onAccept(player);
    return refusal === null;
  }

  function submitName(): boolean {
    const nameError = findNameError(name, takenNames);
    if (nameError) {
      setErrorMessage(formatNameError(nameError, name));
      return false;
    }
    const isAccepted = submitPlayer(resolvePlayer(name));
    if (isAccepted) setName('');
    return isAccepted;
  }

  return {
    fieldProps: { name, errorMessage, onChangeName: changeName, onSubmit: submitName },
    submitPlayer,
    submitName,
    clearError: () => setErrorMessage(null),
  };
}
