import { ScorecardScreen } from '@/components/scorecard/ScorecardScreen';
import { GameGate } from '@/components/shell/GameGate';

export default function ScorecardRoute() {
  return <GameGate>{(game) => <ScorecardScreen game={game} />}</GameGate>;
}
