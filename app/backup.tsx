import { BackupFlow } from '@/components/backup/BackupFlow';
import { BackupHeader } from '@/components/backup/BackupHeader';
import { HistoryGate } from '@/components/shell/HistoryGate';

export default function BackupRoute() {
  return (
    <HistoryGate header={<BackupHeader />}>
      <BackupFlow />
    </HistoryGate>
  );
}
