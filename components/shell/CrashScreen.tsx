import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';

import { returnToPlay } from './navigation';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  function recoverToPlay() {
    returnToPlay();
    void retry();
  }

  return (
    <Screen footer={<Button label="Back to Play" onPress={recoverToPlay} />}>
      <StatusView
        artwork={<StatusIcon name="construct-outline" />}
        title="Something went wrong"
        message="This screen could not be shown. Your saved scores are safe."
      />
    </Screen>
  );
}
