import { router } from 'expo-router';
import { useState } from 'react';

import { getImportPath } from '@/components/shell/navigation';
import { BottomSheet, useCloseSheet } from '@/components/ui/BottomSheet';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import { UNREADABLE_LINK_MESSAGE } from '@/lib/format/errorText';
import { useServices } from '@/lib/services/ServicesContext';
import { findLinkFragment } from '@/lib/share/linkText';

function LinkFieldPage() {
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fragment = findLinkFragment(text);

  function submitLink() {
    setHasSubmitted(true);
    if (fragment !== null) closeSheet(() => router.replace(getImportPath(fragment)));
  }

  return (
    <SheetContent
      title="No link on the clipboard"
      message="Copy the message that has the game's link, and paste it here."
      action={<Button label="Open link" onPress={submitLink} />}
    >
      <TextField
        label="Game link"
        placeholder="lownine://import#…"
        value={text}
        autoCapitalize="none"
        inputMode="url"
        enterKeyHint="go"
        errorMessage={hasSubmitted && fragment === null ? UNREADABLE_LINK_MESSAGE : null}
        onChangeText={setText}
        onSubmitEditing={submitLink}
      />
    </SheetContent>
  );
}

/** Opens the link on the clipboard. Without one, or if the user denies the paste, it shows a field. */
export function PasteLinkButton({ variant = 'secondary' }: { variant?: ButtonVariant }) {
  const { clipboard } = useServices();
  const [isFieldOpen, setIsFieldOpen] = useState(false);

  async function pasteLink() {
    const fragment = await clipboard.getText().then(findLinkFragment, () => null);
    if (fragment === null) setIsFieldOpen(true);
    else router.replace(getImportPath(fragment));
  }

  return (
    <>
      <Button
        variant={variant}
        label="Paste link"
        icon="clipboard-outline"
        onPress={() => void pasteLink()}
      />
      {isFieldOpen && (
        <BottomSheet onDismiss={() => setIsFieldOpen(false)}>
          <LinkFieldPage />
        </BottomSheet>
      )}
    </>
  );
}
