import JSZip from 'jszip';

import { createSampleGame, playHole } from '@/dev/samples/gameBuilder';
import { createSeededRandom } from '@/dev/seededRandom';
import { getRandomIndex } from '@/lib/rules/dealerDraw';
import { abandonGame } from '@/lib/rules/game';
import { createSeatLabelLookup } from '@/lib/rules/playerLabels';
import { addPlayer } from '@/lib/rules/roster';
import { findLinkFragment } from '@/lib/share/linkText';
import { createPayload } from '@/lib/share/payload';
import {
  createTestGame,
  getPlayer,
  LATER_TIME,
  leaveGame,
  playRound,
  START_TIME,
} from '@/tests/support/games';
import { simulateGames } from '@/tests/support/gameSimulation';
import { createLink, readLink, summarizeGame } from '@/tests/support/shareLinks';

const game = playRound([[4, 9, -3]]);

/** Twelve seats with incompressible 20-character names of 4-byte characters, and random totals. */
function createLargestGame(seed) {
  const random = createSeededRandom(seed);
  const createValues = (length, start, bound) =>
    Array.from({ length }, () => start + getRandomIndex(bound, random.getUint32));
  const players = Array.from({ length: 12 }, () => ({
    id: random.createId(),
    name: String.fromCodePoint(...createValues(20, 0x20000, 0xa6df)),
  }));
  const playHands = (currentGame, handCount) =>
    playHole(currentGame, createValues(handCount, -40, 137));

  let largestGame = createSampleGame(random.createId(), players.slice(0, 6), START_TIME);
  for (let holeNumber = 1; holeNumber <= 7; holeNumber += 1)
    largestGame = playHands(largestGame, 6);
  for (let index = 0; index < 6; index += 1) {
    const reducedGame = leaveGame(playHands(largestGame, 1), players[index].id);
    largestGame = addPlayer(reducedGame, players[index + 6], players[index + 5].id);
  }
  return playHands(playHands(largestGame, 6), 6);
}

async function createLinkFromText(payloadText) {
  const bytes = await new JSZip().file('g', payloadText).generateAsync({ type: 'uint8array' });
  return `lownine://import#${Buffer.from(bytes).toString('base64url')}`;
}

describe('a share link', () => {
  test('is the import address with a base64url fragment', async () => {
    expect(await createLink(game)).toMatch(/^lownine:\/\/import#[\w-]+$/);
  });

  test('preserves simulated games with joins, leaves, playoffs and shared wins', async () => {
    const finishedGames = simulateGames(150).flatMap(
      (steps) => steps.findLast((step) => step.game.status === 'finished')?.game ?? [],
    );
    const tieResolutions = new Set(finishedGames.map(({ tieResolution }) => tieResolution));
    expect(tieResolutions).toEqual(new Set(['none', 'playoff', 'shared']));

    for (const finishedGame of finishedGames) {
      const importedGame = await readLink(await createLink(finishedGame));
      expect(summarizeGame(importedGame)).toEqual(summarizeGame(finishedGame));
    }
  });

  test.each([1, 2, 3])('fits the largest game into 2,000 characters (seed %d)', async (seed) => {
    const largestGame = createLargestGame(seed);
    const link = await createLink(largestGame);
    expect(link.length).toBeLessThanOrEqual(2000);
    expect(summarizeGame(await readLink(link))).toEqual(summarizeGame(largestGame));
  });

  test('carries the current name of a renamed player', async () => {
    const link = await createLink(game, [{ ...getPlayer('ann'), name: 'Anna' }]);
    expect((await readLink(link)).seats[0].playerName).toBe('Anna');
  });

  test('carries the original game id when an imported game is shared again', async () => {
    const importedGame = await readLink(await createLink(game));
    expect((await readLink(await createLink(importedGame))).importedFrom).toBe('game-1');
  });

  test('is refused for an abandoned game', async () => {
    const abandonedGame = abandonGame(playHole(createTestGame(2), [1, 2]), LATER_TIME);
    await expect(createLink(abandonedGame)).rejects.toThrow('received "abandoned"');
  });
});

describe('pasted text', () => {
  test.each([
    'Here is our game: LINK have a look',
    '"LINK"',
    '“LINK”',
    "'LINK'",
    'Our game: LINK.',
    '\r\n\r\nLINK\r\nSee you',
    '<LINK>',
    '(LINK)',
    '_LINK_',
    'LINK--Ann',
    '看这个LINK。',
  ])('%j gives the same game', async (template) => {
    // Ids of several lengths give links with each amount of base64 padding.
    for (const id of ['A', 'AB', 'ABC', 'ABCD', 'ABCDE', 'ABCDEF']) {
      const text = template.replace('LINK', await createLink({ ...game, id }));
      expect(summarizeGame(await readLink(text))).toEqual(summarizeGame(game));
    }
  });

  test.each([
    'Lownine://import#abc',
    'lownine:///import#abc',
    'lownine://import/#abc',
    'lownine://import%23abc',
  ])('%s has the fragment abc', (text) => {
    expect(findLinkFragment(text)).toBe('abc');
  });

  test.each(['', 'hello', 'https://example.com/import#abc'])('%j contains no link', (text) => {
    expect(findLinkFragment(text)).toBeNull();
  });
});

describe('a payload', () => {
  const payload = createPayload(game, createSeatLabelLookup(game, []));
  const [firstPlayer, ...otherPlayers] = payload.players;
  const changeFirstPlayer = (changes) => ({
    players: [{ ...firstPlayer, ...changes }, ...otherPlayers],
  });

  async function readChangedPayload(changes) {
    return readLink(await createLinkFromText(JSON.stringify({ ...payload, ...changes })));
  }

  test('is readable when unchanged', async () => {
    expect(summarizeGame(await readChangedPayload({}))).toEqual(summarizeGame(game));
  });

  test.each([
    ['an unknown version', { version: 2 }],
    ['a winner that disagrees with the totals', { winners: [0] }],
    ['a winner without a seat', { winners: [7] }],
    ['a resolution without a tie', { resolution: 'shared' }],
    ['no players', { players: [] }],
    ['a name of 21 characters', changeFirstPlayer({ name: 'a'.repeat(21) })],
    ['a total out of range', changeFirstPlayer({ totals: firstPlayer.totals.with(0, 97) })],
    ['a missing total', changeFirstPlayer({ totals: firstPlayer.totals.with(3, null) })],
    ['a link of over 2,000 characters', { padding: 'a'.repeat(1500) }],
  ])('is unreadable with %s', async (_, changes) => {
    expect(await readChangedPayload(changes)).toBeNull();
  });

  test('is unreadable when it is not JSON', async () => {
    expect(await readLink(await createLinkFromText('hello'))).toBeNull();
  });

  test('is unreadable when the fragment is missing', async () => {
    expect(await readLink('lownine://import')).toBeNull();
  });
});
