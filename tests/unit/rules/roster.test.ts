import { playHole } from '@/dev/samples/gameBuilder';
import { canEditEntry } from '@/lib/rules/entries';
import { abandonGame } from '@/lib/rules/game';
import { getCurrentHole, getOpenHole, hasEnoughPlayers } from '@/lib/rules/holes';
import {
  findJoinError,
  findRemovalError,
  findUndoRemovalError,
  undoRemoval,
} from '@/lib/rules/roster';
import { getPlayerIds, getSeat, getSeatTotal } from '@/lib/rules/seats';
import {
  createTestGame,
  getStandingRows,
  joinGame,
  LATER_TIME,
  leaveGame,
  PLAYERS,
  playRound,
  repeatHole,
} from '@/tests/support/games';

const gameOnHole4 = repeatHole(createTestGame(3), 3, [1, 2, 3]);
const gameOnHole9 = repeatHole(createTestGame(3), 8, [1, 2, 3]);

describe('joining', () => {
  const joinedGame = joinGame(gameOnHole4, 'dee', 'ann');

  test('seats the player left of the chosen neighbour', () => {
    expect(getPlayerIds(joinedGame.seats)).toEqual(['ann', 'dee', 'ben', 'cy']);
  });

  test('starts at the current hole', () => {
    expect(getSeat(joinedGame, 'dee').joinedAtHole).toBe(4);
  });

  test('leaves the missed holes closed', () => {
    expect(canEditEntry(joinedGame, { playerId: 'dee', holeNumber: 3 })).toBe(false);
  });

  test('counts the missed holes as 0, so a late joiner can win', () => {
    const game = repeatHole(joinedGame, 6, [1, 1, 2, 3]);
    expect(game.winnerIds).toEqual(['dee']);
    expect(getStandingRows(game)[0]).toEqual([1, 'Dee', 6]);
  });

  test('is refused for a seventh active player', () => {
    expect(() => joinGame(createTestGame(6), 'gus', 'ann')).toThrow('player_limit');
  });

  test('adds a seventh seat after a player has left', () => {
    expect(joinGame(leaveGame(createTestGame(6), 'flo'), 'gus', 'ann').seats).toHaveLength(7);
  });

  test('is refused for a thirteenth seat', () => {
    const game = PLAYERS.slice(2, 12).reduce(
      (currentGame, { id }) => leaveGame(joinGame(currentGame, id, 'ann'), id),
      createTestGame(2),
    );
    expect(findJoinError(game, 'max')).toBe('seat_limit');
  });

  test('is refused for a seated player', () => {
    expect(findJoinError(gameOnHole4, 'ben')).toBe('already_seated');
  });
});

describe('leaving', () => {
  test('sets leftAtHole to the current hole when the player has no entry on it', () => {
    expect(getSeat(leaveGame(gameOnHole4, 'ann'), 'ann').leftAtHole).toBe(4);
  });

  test('sets leftAtHole to the next hole when the player has an entry', () => {
    expect(getSeat(leaveGame(playHole(gameOnHole4, [5]), 'ann'), 'ann').leftAtHole).toBe(5);
  });

  test('keeps the scores of the seat', () => {
    expect(getSeatTotal(getSeat(leaveGame(gameOnHole4, 'cy'), 'cy'))).toBe(9);
  });

  test('excludes the player from later holes', () => {
    expect(canEditEntry(leaveGame(gameOnHole4, 'cy'), { playerId: 'cy', holeNumber: 4 })).toBe(
      false,
    );
  });

  test('excludes the lowest total from winning', () => {
    expect(repeatHole(leaveGame(gameOnHole4, 'ann'), 6, [2, 3]).winnerIds).toEqual(['ben']);
  });

  test('can complete a hole', () => {
    expect(getCurrentHole(leaveGame(playHole(gameOnHole4, [1, 2]), 'cy'))).toBe(5);
  });

  test('can finish the game when two players remain', () => {
    const game = leaveGame(playHole(gameOnHole9, [1, 2]), 'cy');
    expect(game).toMatchObject({ status: 'finished', winnerIds: ['ann'], endedAt: LATER_TIME });
  });

  test('is refused for a player with an entry on hole 9', () => {
    expect(() => leaveGame(playHole(gameOnHole9, [1]), 'ann')).toThrow('round_finished');
  });
});

describe('a game with one active player', () => {
  const game = leaveGame(leaveGame(playHole(gameOnHole9, [1]), 'ben'), 'cy');

  test('does not have enough players', () => {
    expect(hasEnoughPlayers(game)).toBe(false);
  });

  test('has no winner, even with an entry on hole 9', () => {
    expect(game).toMatchObject({ status: 'in_progress', winnerIds: [] });
  });

  test('accepts no score, join or removal', () => {
    expect(getOpenHole(game)).toBeNull();
    expect(findJoinError(game, 'dee')).toBe('roster_locked');
    expect(findRemovalError(game, getSeat(game, 'ann'))).toBe('roster_locked');
  });

  test('can be ended early', () => {
    expect(abandonGame(game, LATER_TIME).status).toBe('abandoned');
  });

  test('continues when a removal is undone', () => {
    expect(getOpenHole(undoRemoval(game, 'cy'))).toBe(9);
  });
});

describe('undoing a removal', () => {
  const gameWithoutCy = leaveGame(gameOnHole4, 'cy');

  test('restores the game', () => {
    expect(undoRemoval(gameWithoutCy, 'cy')).toEqual(gameOnHole4);
  });

  test('is possible while the hole without the player is incomplete', () => {
    expect(getSeat(undoRemoval(playHole(gameWithoutCy, [1]), 'cy'), 'cy').leftAtHole).toBeNull();
  });

  test('is possible after the completion of a hole that the player scored', () => {
    const game = playHole(leaveGame(playHole(gameOnHole4, [1]), 'ann'), [2, 3]);
    expect(findUndoRemovalError(game, getSeat(game, 'ann'))).toBeNull();
  });

  test('is refused once a hole is complete without the player', () => {
    expect(() => undoRemoval(playHole(gameWithoutCy, [1, 2]), 'cy')).toThrow('already_left');
  });

  test('cannot be replaced by joining again', () => {
    expect(findJoinError(playHole(gameWithoutCy, [1, 2]), 'cy')).toBe('already_left');
  });

  test('is refused when six players are active', () => {
    const game = joinGame(leaveGame(createTestGame(6), 'flo'), 'gus', 'ann');
    expect(() => undoRemoval(game, 'flo')).toThrow('player_limit');
  });
});

test('nobody joins or leaves during a tiebreak', () => {
  const game = playRound([[1, 1, 5]]);
  expect(findJoinError(game, 'dee')).toBe('roster_locked');
  expect(findRemovalError(game, getSeat(game, 'cy'))).toBe('roster_locked');
});
