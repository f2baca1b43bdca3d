import { Header } from '@/components/ui/Header';

export function BackupHeader() {
  return <Header title="Add from a backup" />;
}
