import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';

import { returnToPlay } from './navigation';

export function NotFoundScreen({
  title = 'Out of bounds',
  message = "That link doesn't lead anywhere.",
}: {
  title?: string;
  message?: string;
}) {
  return (
    <Screen footer={<Button label="Back to Play" onPress={returnToPlay} />}>
      <StatusView artwork={<StatusIcon name="golf-outline" />} title={title} message={message} />
    </Screen>
  );
}
