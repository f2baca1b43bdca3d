import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { formatCount } from '@/lib/format/numbers';
import { useActions, useAppState } from '@/lib/store/hooks';

export function SaveBackupRow() {
  const historyStatus = useAppState((state) => state.historyStatus);
  const gameCount = useAppState((state) => state.endedGames.length);
  const { shareBackup } = useActions();
  const [status, saveBackup] = useAsyncAction(shareBackup);

  function describeStatus(): string {
    if (historyStatus === 'loading') return 'Loading your games';
    if (historyStatus === 'failed') return "Some games didn't load. Try again in History.";
    if (status === 'failed') return "The backup couldn't be saved. Tap to try again.";
    return `${formatCount(gameCount, 'game')} and your players, in one file`;
  }

  return (
    <Row
      hasChevron
      leading={<Icon name="download-outline" />}
      title="Save a backup"
      subtitle={describeStatus()}
      subtitleColor={status === 'failed' ? 'danger' : 'textMuted'}
      disabled={historyStatus !== 'ready' || status === 'running'}
      onPress={saveBackup}
    />
  );
}
