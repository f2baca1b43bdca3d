import { hasPlayoffHole } from '@/lib/rules/holes';
import { findOutcomeChange, shareWin } from '@/lib/rules/outcome';
import { LATER_TIME, playPlayoff, playRound, saveHand } from '@/tests/support/games';

const outrightWin = playRound([[1, 5, 9]]);
const tiedGame = playRound([[3, 3, 9]]);
const playoffWin = playPlayoff(tiedGame, [2, 6]);
const sharedWin = shareWin(tiedGame, LATER_TIME);

describe('a correction', () => {
  test('recomputes the winner of a finished game', () => {
    expect(saveHand(outrightWin, 'ann', 4, 10).winnerIds).toEqual(['ben']);
  });

  test('keeps endedAt', () => {
    expect(saveHand(outrightWin, 'ann', 4, 10).endedAt).toBe(outrightWin.endedAt);
  });

  test('reopens the tiebreak of a finished game, which keeps endedAt', () => {
    expect(saveHand(outrightWin, 'ann', 1, 5)).toMatchObject({
      status: 'tiebreak',
      winnerIds: [],
      endedAt: outrightWin.endedAt,
    });
  });

  test('that breaks the tie during a tiebreak finishes the game', () => {
    expect(saveHand(tiedGame, 'ben', 1, 2)).toMatchObject({
      status: 'finished',
      winnerIds: ['ben'],
    });
  });

  test('keeps a shared win while the same players are tied', () => {
    expect(saveHand(sharedWin, 'cy', 1, 4).winnerIds).toEqual(['ann', 'ben']);
  });

  test('keeps a playoff while the same players are tied', () => {
    const game = saveHand(playoffWin, 'cy', 1, 4);
    expect(game).toMatchObject({ tieResolution: 'playoff', winnerIds: ['ann'] });
  });

  test('of the playoff hole decides the winner', () => {
    expect(saveHand(playoffWin, 'ann', 10, 7).winnerIds).toEqual(['ben']);
  });

  test('that ties the playoff hole reopens the tiebreak', () => {
    expect(saveHand(playoffWin, 'ann', 10, 6).status).toBe('tiebreak');
  });

  test('of a tied playoff hole replaces the shared win', () => {
    const game = saveHand(shareWin(playPlayoff(tiedGame, [5, 5]), LATER_TIME), 'ben', 10, 4);
    expect(game).toMatchObject({ tieResolution: 'playoff', winnerIds: ['ben'] });
  });

  test('that breaks the nine-hole tie discards the playoff', () => {
    const game = saveHand(playoffWin, 'ben', 1, 2);
    expect(game).toMatchObject({ tieResolution: 'none', playoffHoleCount: 0, winnerIds: ['ben'] });
    expect(hasPlayoffHole(game)).toBe(false);
  });

  test('that adds a player to the tie discards the shared win', () => {
    const game = saveHand(sharedWin, 'cy', 1, 3);
    expect(game).toMatchObject({ status: 'tiebreak', tieResolution: 'none', winnerIds: [] });
  });
});

describe('findOutcomeChange', () => {
  function getEffects(game, playerId, total) {
    const change = findOutcomeChange(game, saveHand(game, playerId, 1, total));
    return change && Object.keys(change).filter((effect) => change[effect]);
  }

  test('is null when the winner stays', () => {
    expect(getEffects(outrightWin, 'ann', 4)).toBeNull();
  });

  test('is null when a correction settles an open tie', () => {
    expect(getEffects(tiedGame, 'ann', 2)).toBeNull();
  });

  test('reports a changed winner', () => {
    expect(getEffects(outrightWin, 'ann', 6)).toEqual(['changesWinner']);
  });

  test('reports a shared win that becomes a sole win', () => {
    expect(getEffects(sharedWin, 'ann', 2)).toEqual(['changesWinner']);
  });

  test('reports an opened tie', () => {
    expect(getEffects(outrightWin, 'ann', 5)).toEqual(['opensTie']);
  });

  test('reports a discarded playoff even when the winner stays', () => {
    expect(getEffects(playoffWin, 'ann', 2)).toEqual(['discardsPlayoff']);
  });
});
