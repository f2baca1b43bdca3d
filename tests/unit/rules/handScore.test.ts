import { scoreHand } from '@/lib/rules/handScore';
import { createHand } from '@/tests/support/games';

describe('scoreHand', () => {
  test.each`
    rule                                       | columns                                 | expectedTotal
    ${'sums unmatched columns'}                | ${[[1, 2], [3, 4], [5, 6], [-5, 12]]}   | ${28}
    ${'scores a matched column as 0'}          | ${[[12, 12], [1, 2], [3, 4], [5, 6]]}   | ${21}
    ${'scores a column of two -5s as -10'}     | ${[[-5, -5], [1, 2], [3, 4], [5, 6]]}   | ${11}
    ${'adds -10 for two pairs of one value'}   | ${[[7, 7], [7, 7], [3, 9], [0, 12]]}    | ${14}
    ${'adds -15 for three pairs of one value'} | ${[[7, 7], [7, 7], [7, 7], [0, 12]]}    | ${-3}
    ${'adds -20 for four pairs of one value'}  | ${[[7, 7], [7, 7], [7, 7], [7, 7]]}     | ${-20}
    ${'adds no bonus for different pairs'}     | ${[[2, 2], [3, 3], [4, 4], [5, 5]]}     | ${0}
    ${'ignores a match along a row'}           | ${[[7, 1], [7, 2], [0, 3], [0, 4]]}     | ${24}
    ${'groups pairs that are not adjacent'}    | ${[[4, 4], [1, 9], [2, 3], [4, 4]]}     | ${5}
    ${'adds a bonus for each value'}           | ${[[2, 2], [2, 2], [3, 3], [3, 3]]}     | ${-20}
    ${'pairs zeros like any other card'}       | ${[[0, 0], [0, 0], [0, 0], [1, 2]]}     | ${-12}
    ${'counts -5 pairs towards the bonus'}     | ${[[-5, -5], [-5, -5], [8, 8], [8, 8]]} | ${-40}
  `('$rule', ({ columns, expectedTotal }) => {
    expect(scoreHand(createHand(...columns)).total).toBe(expectedTotal);
  });

  test('returns the breakdown by column and bonus', () => {
    expect(scoreHand([7, 7, 3, 0, 7, 7, 9, 12])).toEqual({
      columns: [
        { pairValue: 7, score: 0 },
        { pairValue: 7, score: 0 },
        { pairValue: null, score: 12 },
        { pairValue: null, score: 12 },
      ],
      columnSum: 24,
      bonuses: [{ value: 7, pairCount: 2, score: -10 }],
      total: 14,
    });
  });

  test('does not pair the empty slots of a partial hand', () => {
    const score = scoreHand([9, 0, null, null, null, null, null, null]);
    expect(score).toMatchObject({ bonuses: [], total: 9 });
  });
});
