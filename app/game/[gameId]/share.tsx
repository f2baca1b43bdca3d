import { ShareScreen } from '@/components/share/ShareScreen';
import { GameGate } from '@/components/shell/GameGate';

export default function ShareRoute() {
  return <GameGate statuses={['finished']}>{(game) => <ShareScreen game={game} />}</GameGate>;
}
