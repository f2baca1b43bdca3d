import { gameSchema } from '@/lib/rules/schemas';
import { applyPlayerMatches, matchPlayers, setPlayerMatch } from '@/lib/share/playerMatching';
import { getPlayer, playPlayoff, playRound } from '@/tests/support/games';

const [ann, ben] = ['ann', 'ben'].map(getPlayer);
const createLocalPlayer = (id, name) => ({ ...ann, id, name });

describe('matchPlayers', () => {
  const getMatches = (...parameters) => Object.fromEntries(matchPlayers(...parameters));

  test('matches by name without case, and leaves the others new', () => {
    expect(getMatches([ann, ben], [createLocalPlayer('local-1', 'ANN')])).toEqual({
      ann: 'local-1',
    });
  });

  test('prefers the id to the name', () => {
    expect(getMatches([ann, ben], [createLocalPlayer('ben', 'Ann')])).toEqual({ ben: 'ben' });
  });

  test('never matches two players to one', () => {
    const incomingPlayers = [ann, { ...ben, name: 'ann' }];
    expect(getMatches(incomingPlayers, [createLocalPlayer('local-1', 'Ann')])).toEqual({
      ann: 'local-1',
    });
  });
});

describe('setPlayerMatch', () => {
  const matches = new Map(Object.entries({ ann: 'local-1', ben: 'local-2' }));
  const rematchBen = (localId) => Object.fromEntries(setPlayerMatch(matches, 'ben', localId));

  test('matches a player to somebody else', () => {
    expect(rematchBen('local-3')).toEqual({ ann: 'local-1', ben: 'local-3' });
  });

  test('makes the previous holder of the match new', () => {
    expect(rematchBen('local-1')).toEqual({ ben: 'local-1' });
  });

  test('makes a player new for a localId of null', () => {
    expect(rematchBen(null)).toEqual({ ann: 'local-1' });
  });
});

describe('applyPlayerMatches', () => {
  const incoming = { players: [ann, ben], games: [playPlayoff(playRound([[3, 3]]), [1, 2])] };
  const applyMatches = (matches, localPlayers) =>
    applyPlayerMatches(incoming, new Map(Object.entries(matches)), localPlayers, () => 'new-id');

  test('replaces a matched id everywhere in a game', () => {
    const { games } = applyMatches({ ann: 'local-1' }, [createLocalPlayer('local-1', 'Anna')]);
    expect(gameSchema.parse(games[0])).toMatchObject({
      seats: [{ playerId: 'local-1' }, { playerId: 'ben' }],
      dealerIdByHole: { 1: 'local-1', 2: 'ben' },
      playoffPlayerIds: ['local-1', 'ben'],
      winnerIds: ['local-1'],
    });
  });

  test('creates only the unmatched players', () => {
    const { players } = applyMatches({ ann: 'local-1' }, [createLocalPlayer('local-1', 'Anna')]);
    expect(players).toEqual([ben]);
  });

  test('gives a new player an unused id and name', () => {
    expect(applyMatches({}, [ann]).players[0]).toMatchObject({ id: 'new-id', name: 'Ann 2' });
  });
});
