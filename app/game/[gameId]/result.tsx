import { useLocalSearchParams } from 'expo-router';

import { ResultScreen } from '@/components/result/ResultScreen';
import { GameGate } from '@/components/shell/GameGate';

export default function ResultRoute() {
  const { isNew } = useLocalSearchParams<{ isNew?: string }>();
  return (
    <GameGate statuses={['finished', 'abandoned', 'tiebreak']}>
      {(game) => <ResultScreen game={game} isNew={isNew === 'true'} />}
    </GameGate>
  );
}
