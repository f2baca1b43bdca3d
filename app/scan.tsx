import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { PasteLinkButton } from '@/components/import/PasteLinkButton';
import { Viewfinder } from '@/components/import/Viewfinder';
import { Button } from '@/components/ui/Button';
import { CloseButton, Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/lib/services/ServicesContext';

const STATUS_CONTENT = {
  undetermined: {
    artwork: <StatusIcon name="qr-code-outline" />,
    title: 'Scan a shared game',
    message:
      'Low Nine uses the camera only to read the QR code on another phone. Nothing is recorded.',
  },
  denied: {
    artwork: <StatusIcon name="videocam-off-outline" />,
    title: 'Camera access is off',
    message: "Turn it on in your phone's settings to scan a code, or paste the game's link.",
  },
  unavailable: {
    artwork: <StatusIcon name="videocam-off-outline" />,
    title: 'No camera found',
    message: "Ask for the game's link instead, copy it, and paste it here.",
  },
};

export default function ScanRoute() {
  const { scanner } = useServices();
  const [permission, setPermission] = useState(scanner.getPermission);
  const [hasCamera, setHasCamera] = useState(true);
  const status = hasCamera ? permission : 'unavailable';

  useEffect(() => {
    // The user may have changed the permission in the system settings.
    const subscription = AppState.addEventListener('change', () =>
      setPermission(scanner.getPermission()),
    );
    return () => subscription.remove();
  }, [scanner]);

  const footer = (
    <>
      {status === 'undetermined' && (
        <Button
          label="Scan a code"
          icon="scan-outline"
          onPress={() => void scanner.requestPermission().then(setPermission)}
        />
      )}
      {status === 'denied' && (
        <Button
          label="Open Settings"
          icon="settings-outline"
          onPress={() => void scanner.openSystemSettings()}
        />
      )}
      <PasteLinkButton variant={hasCamera ? 'secondary' : 'primary'} />
    </>
  );

  return (
    <Screen header={<Header title="Import a game" leading={<CloseButton />} />} footer={footer}>
      {status === 'granted' ? (
        <Viewfinder onUnavailable={() => setHasCamera(false)} />
      ) : (
        <StatusView {...STATUS_CONTENT[status]} />
      )}
    </Screen>
  );
}
