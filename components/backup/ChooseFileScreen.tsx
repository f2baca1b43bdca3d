import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { BackupError } from '@/lib/share/backup';

import { BackupHeader } from './BackupHeader';

const INTRODUCTION = {
  title: 'Bring your games along',
  message:
    'Choose a backup that Low Nine saved. You see what it holds first, and nothing on this phone is replaced.',
};

const ERROR_TEXTS: Record<BackupError, typeof INTRODUCTION> = {
  too_large: { title: 'This file is too large', message: 'A backup can be up to 100 MB.' },
  not_a_backup: {
    title: "This isn't a Low Nine backup",
    message: 'Look for a .json file whose name starts with low-nine-backup.',
  },
  newer_version: {
    title: 'This backup is from a newer Low Nine',
    message: 'Update the app, then choose the file again.',
  },
  corrupted: {
    title: 'This backup is damaged',
    message: 'It may have been cut short or edited. Save a new one on the other phone.',
  },
  read_failed: {
    title: "This file couldn't be opened",
    message: 'If it is in cloud storage, download it to this phone first.',
  },
};

/** `error` is why the last file was refused. */
export function ChooseFileScreen({
  error,
  onChoose,
}: {
  error?: BackupError;
  onChoose: () => void;
}) {
  const text = error ? ERROR_TEXTS[error] : INTRODUCTION;
  useAnnouncement(error ? text.title : null);
  return (
    <Screen
      header={<BackupHeader />}
      footer={<Button label="Choose a file" icon="folder-open-outline" onPress={onChoose} />}
    >
      <StatusView artwork={<StatusIcon name={error ? 'alert' : 'albums-outline'} />} {...text} />
    </Screen>
  );
}
