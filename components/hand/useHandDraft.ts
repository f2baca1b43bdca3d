import { useCallback, useMemo } from 'react';

import { createDraftFromEntry, createEmptyDraft, type HandDraft } from '@/lib/rules/handDraft';
import type { HoleEntry } from '@/lib/rules/types';
import { useAppState, useAppStore } from '@/lib/store/hooks';

export type UpdateDraft = (change: (draft: HandDraft) => HandDraft) => void;

/**
 * The draft under `draftKey`, which starts as the saved `entry` or else empty. `updateDraft` keeps
 * its identity while the draft changes, so a tap re-renders only the keys and slots that differ.
 */
export function useHandDraft(draftKey: string, entry: HoleEntry | null): [HandDraft, UpdateDraft] {
  const { store, actions } = useAppStore();
  const entryMode = useAppState((state) => state.settings.entryMode);
  const initialDraft = useMemo(
    () => (entry ? createDraftFromEntry(entry) : createEmptyDraft(entryMode)),
    [entry, entryMode],
  );
  const draft = useAppState((state) => state.handDrafts[draftKey]) ?? initialDraft;
  const updateDraft = useCallback<UpdateDraft>(
    (change) =>
      actions.setHandDraft(draftKey, change(store.getState().handDrafts[draftKey] ?? initialDraft)),
    [store, actions, draftKey, initialDraft],
  );
  return [draft, updateDraft];
}
