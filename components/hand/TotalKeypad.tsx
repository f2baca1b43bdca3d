import { memo } from 'react';

import { MINUS_SIGN } from '@/lib/format/numbers';
import { deleteDigit, enterDigit, toggleSign } from '@/lib/rules/handDraft';

import { DeleteKey, Key, KeyNumeral, Keypad, KeyRow } from './Keypad';
import type { UpdateDraft } from './useHandDraft';

/** The app's own number pad, because the iPhone's has no minus sign. */
export const TotalKeypad = memo(function TotalKeypad({
  updateDraft,
}: {
  updateDraft: UpdateDraft;
}) {
  const renderDigitKey = (digit: number) => (
    <Key
      key={digit}
      label={String(digit)}
      onPress={() => updateDraft((draft) => enterDigit(draft, digit))}
    >
      <KeyNumeral text={String(digit)} />
    </Key>
  );
  return (
    <Keypad>
      <KeyRow>{[1, 2, 3].map(renderDigitKey)}</KeyRow>
      <KeyRow>{[4, 5, 6].map(renderDigitKey)}</KeyRow>
      <KeyRow>{[7, 8, 9].map(renderDigitKey)}</KeyRow>
      <KeyRow>
        <Key label="Change sign" onPress={() => updateDraft(toggleSign)}>
          <KeyNumeral text={`+/${MINUS_SIGN}`} />
        </Key>
        {renderDigitKey(0)}
        <DeleteKey deleteLast={deleteDigit} updateDraft={updateDraft} />
      </KeyRow>
    </Keypad>
  );
});
