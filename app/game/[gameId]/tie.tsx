import { TieScreen } from '@/components/tie/TieScreen';
import { GameGate } from '@/components/shell/GameGate';

export default function TieRoute() {
  return <GameGate>{(game) => <TieScreen game={game} />}</GameGate>;
}
