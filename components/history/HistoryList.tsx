import { isSameMonth } from 'date-fns/isSameMonth';
import { FlatList, StyleSheet } from 'react-native';

import { HistoryStatusView } from '@/components/shell/HistoryGate';
import { Section } from '@/components/ui/Section';
import { formatMonthAndYear } from '@/lib/format/time';
import { getGameTimestamp } from '@/lib/rules/game';
import type { Game } from '@/lib/rules/types';
import { SCREEN_MARGIN } from '@/lib/theme/metrics';

import { SwipeableGameRow } from './SwipeableGameRow';

function isInSameMonth(game: Game, otherGame: Game | undefined): boolean {
  return (
    otherGame !== undefined && isSameMonth(getGameTimestamp(game), getGameTimestamp(otherGame))
  );
}

/** Each row finds its month's bounds from its neighbours, so rendering never scans the history. */
export function HistoryList({
  games,
  onDelete,
}: {
  games: readonly Game[];
  onDelete: (game: Game) => void;
}) {
  return (
    <FlatList
      data={games}
      initialNumToRender={10}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListFooterComponent={HistoryStatusView}
      renderItem={({ item: game, index }) => {
        const isFirstInMonth = !isInSameMonth(game, games[index - 1]);
        return (
          <>
            {isFirstInMonth && <Section title={formatMonthAndYear(getGameTimestamp(game))} />}
            <SwipeableGameRow
              game={game}
              isFirstInGroup={isFirstInMonth}
              isLastInGroup={!isInSameMonth(game, games[index + 1])}
              onDelete={onDelete}
            />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
