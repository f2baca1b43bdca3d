import { playHole } from '@/dev/samples/gameBuilder';
import { abandonGame } from '@/lib/rules/game';
import { shareWin } from '@/lib/rules/outcome';
import { computeLeaderboard } from '@/lib/stats/leaderboard';
import {
  computeStatistics,
  findRunningMonthLead,
  getClubhouseTitles,
} from '@/lib/stats/statistics';
import {
  createTestGame,
  joinGame,
  LATER_TIME,
  leaveGame,
  playPlayoff,
  playRound,
  repeatHole,
} from '@/tests/support/games';

// Date-time strings without an offset are in the local time zone.
const parseLocalTime = (text) => new Date(`2026-${text}`).getTime();
const NOW = parseLocalTime('06-20T12:00');

function setGameEnd(id, endText, game) {
  return { ...game, id, endedAt: parseLocalTime(endText) };
}

function playWithLateJoiner() {
  const game = playHole(joinGame(playHole(createTestGame(2), [30, 20]), 'dee', 'ben'), [0, 4, 7]);
  return repeatHole(game, 7, [0, 0, 0]);
}

function playWithRemoval() {
  return repeatHole(leaveGame(playHole(createTestGame(3), [25, 13, -15]), 'cy'), 8, [0, 0]);
}

// | Game      | Ann | Ben | Cy         | Dee        | Winner    | Holes won |
// | outright  | 10  | 16  | 30         |            | Ann       | Ann, Ben  |
// | shared    | 20  | 20  | 40         |            | Ann, Ben  |           |
// | playoff   | 15  | 15  | 50         |            | Ben       |           |
// | joiner    | 30  | 24  |            | 7 (joined) | Dee       | Ben, Ann  |
// | removal   | 25  | 13  | -15 (left) |            | Ben       | Cy        |
// | abandoned | -40 | 90  | 0          | 0          | none      |           |
const statistics = computeStatistics([
  setGameEnd(
    'abandoned',
    '06-03T20:00',
    abandonGame(playHole(createTestGame(5), [-40, 90, 0, 0, 0]), LATER_TIME),
  ),
  setGameEnd('removal', '06-01T00:00', playWithRemoval()),
  setGameEnd('joiner', '05-31T23:59:59.999', playWithLateJoiner()),
  setGameEnd('playoff', '05-09T20:00', playPlayoff(playRound([[15, 15, 50]]), [9, -30])),
  setGameEnd('shared', '04-18T20:00', shareWin(playRound([[20, 20, 40]]), LATER_TIME)),
  setGameEnd(
    'outright',
    '04-04T20:00',
    playRound([
      [-2, 15, 15],
      [12, 1, 15],
    ]),
  ),
]);

function getPlayerStatistics(playerId) {
  return statistics.players.find((player) => player.playerId === playerId);
}

/** The leaderboard as "rank playerId value" rows. */
function formatLeaderboard(metric) {
  return computeLeaderboard(statistics, metric, NOW).map(
    ({ rank, playerId, value }) => `${rank} ${playerId} ${value && Number(value.toFixed(3))}`,
  );
}

test('an abandoned game counts for nobody', () => {
  expect(statistics.gameCount).toBe(5);
  expect(getPlayerStatistics('eve')).toBeUndefined();
});

describe('the leaderboard', () => {
  test('counts shared, playoff and late-joiner wins', () => {
    expect(formatLeaderboard('wins')).toEqual(['1 ben 3', '2 ann 2', '3 dee 1', '4 cy 0']);
  });

  test('averages full rounds, lowest first and a missing value last', () => {
    expect(formatLeaderboard('average')).toEqual([
      '1 ben 17.6',
      '2 ann 20',
      '3 cy 40',
      'null dee null',
    ]);
  });

  test('measures consistency as the population standard deviation of full rounds', () => {
    // The variances are 77.2 / 5, 250 / 5 and 200 / 3.
    expect(formatLeaderboard('consistency')).toEqual([
      '1 ben 3.929',
      '2 ann 7.071',
      '3 cy 8.165',
      'null dee null',
    ]);
  });

  test('counts holes won by the sole lowest score, without the playoff hole', () => {
    expect(formatLeaderboard('holesWon').sort()).toEqual([
      '1 ann 2',
      '1 ben 2',
      '3 cy 1',
      '4 dee 0',
    ]);
  });

  test('counts the clubhouse titles of completed months', () => {
    expect(formatLeaderboard('titles').sort()).toEqual(['1 ann 1', '1 ben 1', '1 dee 1', '4 cy 0']);
  });
});

describe('a clubhouse title', () => {
  const [mayTitle, aprilTitle] = getClubhouseTitles(statistics, NOW);

  test('goes to the player with the most wins in a month', () => {
    expect(aprilTitle).toEqual({
      monthStart: parseLocalTime('04-01T00:00'),
      playerIds: ['ann'],
      winCount: 2,
    });
  });

  test('is shared in a month tied by a game that ends just before midnight on its last day', () => {
    expect(new Set(mayTitle.playerIds)).toEqual(new Set(['ben', 'dee']));
  });

  test('is awarded at the first instant of the next month', () => {
    expect(getClubhouseTitles(statistics, parseLocalTime('06-30T23:59:59.999'))).toHaveLength(2);
    expect(getClubhouseTitles(statistics, parseLocalTime('07-01T00:00'))).toHaveLength(3);
  });

  test('has a leader in the running month', () => {
    expect(findRunningMonthLead(statistics, NOW)).toMatchObject({
      playerIds: ['ben'],
      winCount: 1,
    });
  });
});

describe('a profile', () => {
  const getFormRanks = (playerId) => getPlayerStatistics(playerId).form.map(({ rank }) => rank);

  test('gives the form as ranks, oldest first', () => {
    expect(getFormRanks('ann')).toEqual([1, 1, 2, 3, 2]);
  });

  test('omits from the form a game that the player left', () => {
    expect(getFormRanks('cy')).toEqual([3, 3, 3]);
  });

  test('compares final ranks in head-to-heads of full rounds', () => {
    expect(getPlayerStatistics('ann').headToHeads).toEqual([
      { opponentId: 'ben', winCount: 1, tieCount: 1, lossCount: 3 },
      { opponentId: 'cy', winCount: 3, tieCount: 0, lossCount: 0 },
    ]);
  });

  test('names the game of the best hole', () => {
    expect(getPlayerStatistics('ann').bestHole).toEqual({ value: -2, gameId: 'outright' });
  });

  test('excludes the playoff hole from the best hole', () => {
    expect(getPlayerStatistics('ben').bestHole.value).toBe(0);
  });

  test('takes the best hole from a partial round too', () => {
    expect(getPlayerStatistics('cy').bestHole).toEqual({ value: -15, gameId: 'removal' });
  });

  test('takes the best round from full rounds only', () => {
    expect(getPlayerStatistics('cy').bestRound).toEqual({ value: 30, gameId: 'outright' });
  });

  test('measures the biggest win against the best other full round', () => {
    expect(getPlayerStatistics('ann').biggestWin).toEqual({ value: 6, gameId: 'outright' });
    expect(getPlayerStatistics('ben').biggestWin).toEqual({ value: 12, gameId: 'removal' });
  });

  test('has no full-round figures for a late joiner', () => {
    expect(getPlayerStatistics('dee')).toMatchObject({
      gameCount: 1,
      bestRound: null,
      biggestWin: null,
      headToHeads: [],
    });
  });
});
