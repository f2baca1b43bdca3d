import { gameSchema } from '@/lib/rules/schemas';
import { playRound, START_TIME } from '@/tests/support/games';

const VALID_GAME = playRound([[[7, 7, 3, 0, 7, 7, 9, 12], 20, 30]]);

const CORRUPTIONS = {
  'a total that differs from its cards': (game) => (game.seats[0].entries[0].total = 13),
  'a card that is not in the deck': (game) => (game.seats[0].entries[0].cards[0] = 13),
  'a total out of range': (game) => (game.seats[1].entries[0].total = 97),
  'a gap in the scores': (game) => (game.seats[1].entries[4] = null),
  'a score after the player left': (game) => (game.seats[2].leftAtHole = 5),
  'a score before the player joined': (game) => (game.seats[2].joinedAtHole = 2),
  'a player in two seats': (game) => (game.seats[2].playerId = 'ben'),
  'one seat': (game) => game.seats.splice(1),
  'an empty name': (game) => (game.seats[0].playerName = ' '),
  'the wrong winner': (game) => (game.winnerIds = ['ben']),
  'a shared win without a tie': (game) => (game.tieResolution = 'shared'),
  'a playoff without a tie': (game) => (game.playoffPlayerIds = ['ann', 'ben']),
  'a dealer without a seat': (game) => (game.dealerIdByHole[3] = 'dee'),
  'no first dealer': (game) => delete game.dealerIdByHole[1],
  'no endedAt': (game) => (game.endedAt = null),
  'a running clock': (game) => (game.lastResumedAt = START_TIME),
  'the status in_progress': (game) => (game.status = 'in_progress'),
  'an id that is not URL-safe': (game) => (game.id = 'a/b'),
};

test('gameSchema accepts a finished game unchanged', () => {
  expect(gameSchema.parse(VALID_GAME)).toEqual(VALID_GAME);
});

test.each(Object.entries(CORRUPTIONS))(
  'gameSchema rejects a finished game with %s',
  (_, corruptGame) => {
    const game = JSON.parse(JSON.stringify(VALID_GAME));
    corruptGame(game);
    expect(gameSchema.safeParse(game).success).toBe(false);
  },
);
