import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { ImportHeader } from '@/components/import/ImportHeader';
import { ImportPreview } from '@/components/import/ImportPreview';
import { PasteLinkButton } from '@/components/import/PasteLinkButton';
import { HistoryGate } from '@/components/shell/HistoryGate';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { LoadingView, StatusIcon, StatusView } from '@/components/ui/StatusView';
import { UNREADABLE_LINK_MESSAGE } from '@/lib/format/errorText';
import type { Game } from '@/lib/rules/types';
import { useServices } from '@/lib/services/ServicesContext';
import { decodeLinkFragment } from '@/lib/share/link';

function UnreadableLinkScreen() {
  const footer = (
    <>
      <Button label="Scan a code" icon="scan-outline" onPress={() => router.replace('/scan')} />
      <PasteLinkButton />
    </>
  );
  return (
    <Screen header={<ImportHeader />} footer={footer}>
      <StatusView
        artwork={<StatusIcon name="unlink-outline" />}
        title={UNREADABLE_LINK_MESSAGE}
        message="It may have been cut short, or made by a newer Low Nine. Ask for it again, or scan its code."
      />
    </Screen>
  );
}

export default function ImportRoute() {
  const fragment = String(useLocalSearchParams().fragment ?? '');
  const { random } = useServices();
  const [decoded, setDecoded] = useState<{ fragment: string; game: Game | null } | null>(null);

  useEffect(() => {
    void decodeLinkFragment(fragment, random.createId).then((game) =>
      setDecoded({ fragment, game }),
    );
  }, [fragment, random]);

  if (decoded?.fragment !== fragment) {
    return (
      <Screen header={<ImportHeader />}>
        <LoadingView label="Reading the link" />
      </Screen>
    );
  }
  if (!decoded.game) return <UnreadableLinkScreen />;
  return (
    <HistoryGate header={<ImportHeader />}>
      <ImportPreview game={decoded.game} />
    </HistoryGate>
  );
}
