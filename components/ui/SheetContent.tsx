import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/lib/theme/metrics';

import { useCloseSheet } from './BottomSheet';
import { Button, ButtonRow } from './Button';
import { Text } from './Text';

interface SheetContentProps {
  title: string;
  message?: string;
  /** The button beside the one that closes the sheet. */
  action?: ReactNode;
  closeLabel?: string;
  children?: ReactNode;
}

/** One page of a `BottomSheet`. A sheet with several steps swaps its page and stays open. */
export function SheetContent({
  title,
  message,
  action,
  closeLabel = 'Cancel',
  children,
}: SheetContentProps) {
  const closeSheet = useCloseSheet();
  return (
    <>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <ButtonRow>
          <Button variant="secondary" label={closeLabel} onPress={closeSheet} />
          {action}
        </ButtonRow>
      </View>
    </>
  );
}

interface ConfirmationProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

export function Confirmation({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
}: ConfirmationProps) {
  const closeSheet = useCloseSheet();
  const variant = isDestructive ? 'destructive' : 'primary';
  const action = (
    <Button variant={variant} label={confirmLabel} onPress={() => closeSheet(onConfirm)} />
  );
  return <SheetContent title={title} message={message} action={action} />;
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  heading: { gap: 6 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
