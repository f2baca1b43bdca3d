import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { LoadingView, StatusIcon, StatusView } from '@/components/ui/StatusView';
import { useActions, useAppState } from '@/lib/store/hooks';

/** The loading or failed state of the history, or nothing once it has loaded. */
export function HistoryStatusView() {
  const historyStatus = useAppState((state) => state.historyStatus);
  const { loadHistory } = useActions();
  if (historyStatus === 'ready') return null;
  if (historyStatus === 'loading') return <LoadingView label="Loading your games" />;
  return (
    <StatusView
      artwork={<StatusIcon name="file-tray-outline" />}
      title="Some games didn't load"
      message="This phone's storage could not be read. Nothing has been changed or deleted."
    >
      <Button label="Try again" onPress={() => void loadHistory()} />
    </StatusView>
  );
}

/** Renders `children` once the whole history has loaded, and until then its status under `header`. */
export function HistoryGate({ header, children }: { header: ReactNode; children: ReactNode }) {
  const isReady = useAppState((state) => state.historyStatus === 'ready');
  if (isReady) return children;
  return (
    <Screen header={header}>
      <HistoryStatusView />
    </Screen>
  );
}
