import { createSamplePlayers } from '@/dev/samples/gameBuilder';
import { createLabels, createSeatLabelLookup } from '@/lib/rules/playerLabels';
import { createUniqueName, findNameError, normalizeName } from '@/lib/rules/playerName';
import {
  countGamesPlayed,
  createPlayer,
  rebuildMissingPlayers,
  sortByGamesPlayed,
} from '@/lib/rules/players';
import { createTestGame, getPlayer, PLAYERS, START_TIME } from '@/tests/support/games';

const getNames = (players) => players.map((player) => player.name);

describe('a name', () => {
  test('is trimmed and its inner whitespace is collapsed', () => {
    expect(normalizeName('  Mary \t\u00a0 Ann\n')).toBe('Mary Ann');
  });

  test.each([
    ['only whitespace', ' \t ', 'name_empty'],
    ['20 letters inside spaces', ` ${'a'.repeat(20)} `, null],
    ['21 letters', 'a'.repeat(21), 'name_too_long'],
    ['20 code points of two code units', '🦊'.repeat(20), null],
    ['20 decomposed letters', 'e\u0301'.repeat(20), null],
  ])('of %s is validated by its code points', (_, name, expectedError) => {
    expect(findNameError(name, [])).toBe(expectedError);
  });

  test.each([
    ['case', 'ANN', 'Ann'],
    ['spacing', ' mary  ann ', 'Mary Ann'],
    ['Unicode composition', 'Ine\u0301s', 'In\u00e9s'],
    ['the case of ß', 'STRAUSS', 'Strauß'],
  ])('that differs only in %s is a duplicate', (_, name, takenName) => {
    expect(findNameError(name, [takenName])).toBe('name_duplicate');
  });

  test('that differs in an accent is no duplicate', () => {
    expect(findNameError('Ines', ['Inés'])).toBeNull();
  });
});

describe('createUniqueName', () => {
  test('appends the first unused number', () => {
    expect(createUniqueName('Ann', ['ann', 'Ann 2'])).toBe('Ann 3');
  });

  test('stays within 20 code points', () => {
    const name = '🦊'.repeat(20);
    expect(createUniqueName(name, [name])).toBe(`${'🦊'.repeat(18)} 2`);
  });
});

describe('colours', () => {
  function assignColors(colorIndexes) {
    const players = colorIndexes.map((colorIndex, index) => ({ ...PLAYERS[index], colorIndex }));
    return createLabels(players).map((label) => label.colorIndex);
  }

  test('a new player takes the least used colour', () => {
    const fields = { id: 'zed', name: 'Zed', createdAt: START_TIME };
    expect(createPlayer(fields, PLAYERS.slice(0, 8)).colorIndex).toBe(2);
  });

  test('players keep distinct colours', () => {
    expect(assignColors([4, 0, 2])).toEqual([4, 0, 2]);
  });

  test('the later of two seats with one colour takes a colour that nobody has', () => {
    expect(assignColors([0, 0, 1])).toEqual([0, 2, 1]);
  });

  test('a seat keeps a repeated colour when none is free', () => {
    expect(assignColors([0, 1, 2, 3, 4, 5, 3])).toEqual([0, 1, 2, 3, 4, 5, 3]);
  });
});

describe('initials', () => {
  const getInitials = (names) =>
    createLabels(createSamplePlayers(names)).map((label) => label.initials);

  test('are one capital letter where that is unique', () => {
    expect(getInitials(['ann', 'Ben'])).toEqual(['A', 'B']);
  });

  test('are two letters where the first letters collide', () => {
    expect(getInitials(['Marta', 'Mia', 'Wes'])).toEqual(['Ma', 'Mi', 'W']);
  });

  test('use the last word of a longer name', () => {
    expect(getInitials(['Ann Lee', 'Ann Marie Ray'])).toEqual(['AL', 'AR']);
  });

  test.each([[['Mari', 'Mark', 'Mia']], [['Mark', 'Mari', 'Mia']], [['Marta', 'Maria', 'Mara']]])(
    'are distinct for %j',
    (names) => {
      expect(new Set(getInitials(names)).size).toBe(3);
    },
  );

  test('keep a flag or a joined emoji whole', () => {
    expect(getInitials(['🇵🇹 Rui', '👩🏽‍🚀 Sam'])).toEqual(['🇵🇹', '👩🏽‍🚀']);
  });
});

describe('createSeatLabelLookup', () => {
  const getLabel = createSeatLabelLookup(createTestGame(2), [
    { ...getPlayer('ann'), name: 'Anna' },
  ]);

  test('uses the current name of a renamed player', () => {
    expect(getLabel('ann').name).toBe('Anna');
  });

  test('uses the name in the seat for a missing player', () => {
    expect(getLabel('ben').name).toBe('Ben');
  });
});

describe('rebuildMissingPlayers', () => {
  test('rebuilds each missing player once', () => {
    const games = [createTestGame(2), createTestGame(3)];
    expect(getNames(rebuildMissingPlayers([getPlayer('ann')], games))).toEqual(['Ben', 'Cy']);
  });

  test('keeps a name that a saved player has, so that an import can match it', () => {
    const savedPlayers = [{ ...getPlayer('ann'), id: 'local-ann' }];
    expect(getNames(rebuildMissingPlayers(savedPlayers, [createTestGame(2)]))).toEqual([
      'Ann',
      'Ben',
    ]);
  });
});

test('sortByGamesPlayed lists the most frequent player first', () => {
  const gameCounts = countGamesPlayed([createTestGame(2), createTestGame(3)]);
  const players = ['dee', 'cy', 'ben'].map(getPlayer);
  expect(getNames(sortByGamesPlayed(players, gameCounts))).toEqual(['Ben', 'Cy', 'Dee']);
});
