import { CloseButton, Header } from '@/components/ui/Header';

export function ImportHeader() {
  return <Header title="Shared game" leading={<CloseButton />} />;
}
