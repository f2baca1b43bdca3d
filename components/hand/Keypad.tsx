// The parts that the card keypad and the total keypad share.
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { playTapHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HandDraft } from '@/lib/rules/handDraft';
import { MIN_TARGET_SIZE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import type { UpdateDraft } from './useHandDraft';

export function Keypad({ children }: { children: ReactNode }) {
  return <View style={useStyles().keypad}>{children}</View>;
}

export function KeyRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

interface KeyProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

export function Key({ label, onPress, isDisabled = false, children }: KeyProps) {
  const styles = useStyles();
  const { isShort, isTall } = useLayout();

  function handlePress() {
    playTapHaptic();
    onPress();
  }

  return (
    <Touchable
      isRepeatable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.key,
        isShort && styles.shortKey,
        isTall && styles.tallKey,
        isDisabled && styles.disabledKey,
      ]}
    >
      {children}
    </Touchable>
  );
}

export function KeyNumeral({ text, isDisabled = false }: { text: string; isDisabled?: boolean }) {
  return (
    <Text
      variant="number"
      color={isDisabled ? 'textMuted' : 'text'}
      allowFontScaling={false}
      style={useStyles().numeral}
    >
      {text}
    </Text>
  );
}

interface DeleteKeyProps {
  deleteLast: (draft: HandDraft) => HandDraft;
  updateDraft: UpdateDraft;
}

export const DeleteKey = memo(function DeleteKey({ deleteLast, updateDraft }: DeleteKeyProps) {
  return (
    <Key label="Delete" onPress={() => updateDraft(deleteLast)}>
      <Icon name="backspace-outline" size={26} color="text" />
    </Key>
  );
});

const useStyles = createThemedStyles((colors) => ({
  keypad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.key,
  },
  shortKey: { minHeight: MIN_TARGET_SIZE },
  tallKey: { minHeight: 58 },
  disabledKey: { backgroundColor: 'transparent' },
  numeral: { lineHeight: 27 },
}));
