import { playHole } from '@/dev/samples/gameBuilder';
import {
  computeDeficitSeries,
  findBestHand,
  findComeback,
  findLeadChanges,
} from '@/lib/rules/highlights';
import {
  createTestGame,
  joinGame,
  leaveGame,
  playPlayoff,
  playRound,
  repeatHole,
} from '@/tests/support/games';

describe('findBestHand', () => {
  test('returns the earliest of the lowest scores', () => {
    const { seats } = playRound([
      [5, 6],
      [4, -3],
      [-3, 9],
    ]);
    expect(findBestHand(seats)).toMatchObject({ playerId: 'ben', holeNumber: 2 });
  });

  test('includes the cards of the entry', () => {
    const cards = [2, 2, 3, 3, 2, 2, 3, 3];
    expect(findBestHand(playRound([[5, cards]]).seats).entry).toMatchObject({ cards, total: -20 });
  });

  test('ignores the playoff hole', () => {
    expect(findBestHand(playPlayoff(playRound([[-1, -1]]), [-30, 0]).seats).entry.total).toBe(-1);
  });
});

describe('computeDeficitSeries', () => {
  const replaceBen = (game) => leaveGame(joinGame(game, 'dee', 'ben'), 'ben');

  test('gives the strokes behind the leader after each hole', () => {
    expect(
      computeDeficitSeries(
        playRound([
          [1, 5],
          [9, 2],
        ]),
      ),
    ).toEqual([
      { playerId: 'ann', deficits: [0, 3, 3, 3, 3, 3, 3, 3, 3] },
      { playerId: 'ben', deficits: [4, 0, 0, 0, 0, 0, 0, 0, 0] },
    ]);
  });

  test('covers only the players who played all nine holes', () => {
    const game = repeatHole(replaceBen(playHole(createTestGame(3), [5, 1, 7])), 8, [0, 0, 0]);
    expect(computeDeficitSeries(game)).toEqual([
      { playerId: 'ann', deficits: Array(9).fill(0) },
      { playerId: 'cy', deficits: Array(9).fill(2) },
    ]);
  });

  test('is empty with one full round', () => {
    const game = repeatHole(replaceBen(playHole(createTestGame(2), [5, 1])), 8, [0, 0]);
    expect(computeDeficitSeries(game)).toEqual([]);
  });

  test('is empty before nine holes are complete', () => {
    expect(computeDeficitSeries(repeatHole(createTestGame(2), 8, [1, 2]))).toEqual([]);
  });
});

describe('findComeback', () => {
  test('reports a winner who was 10 behind', () => {
    const game = playRound([
      [10, 0],
      [0, 30],
    ]);
    expect(findComeback(game)).toEqual({ playerId: 'ann', holeNumber: 1, deficit: 10 });
  });

  test('is null for a winner who was 9 behind', () => {
    expect(
      findComeback(
        playRound([
          [9, 0],
          [0, 30],
        ]),
      ),
    ).toBeNull();
  });
});

describe('findLeadChanges', () => {
  test('reports two changes', () => {
    expect(
      findLeadChanges(
        playRound([
          [0, 1],
          [5, 0],
          [0, 9],
        ]),
      ),
    ).toEqual({ count: 2, lastChange: { playerId: 'ann', holeNumber: 3 } });
  });

  test('is null for one change', () => {
    expect(
      findLeadChanges(
        playRound([
          [0, 1],
          [5, 0],
        ]),
      ),
    ).toBeNull();
  });

  test('does not count a lead that is regained after a tie', () => {
    expect(
      findLeadChanges(
        playRound([
          [0, 1],
          [1, 0],
          [0, 1],
          [1, 0],
          [0, 1],
        ]),
      ),
    ).toBeNull();
  });
});
