import { Footnote } from '@/components/ui/Section';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { useStatistics } from '@/lib/store/hooks';

import { ChampionCard } from './ChampionCard';
import { Leaderboard } from './Leaderboard';

export function UnlockedStats() {
  const statistics = useStatistics();
  if (statistics.gameCount === 0) {
    return (
      <StatusView
        artwork={<StatusIcon name="podium-outline" />}
        title="The leaderboard is ready"
        message="Finish a game, and its players take their places here."
      />
    );
  }
  return (
    <>
      <ChampionCard statistics={statistics} />
      <Leaderboard statistics={statistics} />
      <Footnote>
        {statistics.gameCount === 1
          ? 'One game so far. Consistency shows after a second.'
          : `From ${statistics.gameCount} finished games.`}
      </Footnote>
    </>
  );
}
