import { GameRow } from '@/components/history/GameRow';
import { openResult } from '@/components/shell/navigation';
import { RowGroup } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { formatRelativeDate } from '@/lib/format/time';
import { getGameTimestamp } from '@/lib/rules/game';
import type { Game } from '@/lib/rules/types';
import { useCurrentTime } from '@/lib/store/hooks';

export function RecentGames({ games }: { games: readonly Game[] }) {
  const now = useCurrentTime();
  return (
    <Section title="Recent games">
      <RowGroup>
        {games.map((game) => (
          <GameRow
            key={game.id}
            game={game}
            dateText={formatRelativeDate(getGameTimestamp(game), now)}
            onPress={() => openResult(game.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
