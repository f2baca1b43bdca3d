import { useLocalSearchParams } from 'expo-router';

import { HandScreen } from '@/components/hand/HandScreen';
import { GameGate } from '@/components/shell/GameGate';

export default function HandRoute() {
  const { holeNumber, playerId } = useLocalSearchParams<{ holeNumber: string; playerId: string }>();
  return (
    <GameGate>
      {(game) => (
        <HandScreen game={game} holeNumber={Number(holeNumber)} initialPlayerId={playerId} />
      )}
    </GameGate>
  );
}
