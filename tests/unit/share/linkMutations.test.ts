import { createSeededRandom } from '@/dev/seededRandom';
import { getRandomIndex } from '@/lib/rules/dealerDraw';
import { simulateGames } from '@/tests/support/gameSimulation';
import { createLink, readLink } from '@/tests/support/shareLinks';

const MUTATION_COUNT = 10_000;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_+/=% \n';

function mutateText(text, random) {
  const getIndex = (bound) => getRandomIndex(bound, random.getUint32);
  const index = getIndex(text.length - 1);
  const [head, tail] = [text.slice(0, index), text.slice(index)];
  const character = ALPHABET[getIndex(ALPHABET.length)];
  const spanLength = 1 + getIndex(12);
  const mutations = Object.values({
    replacement: head + character + tail.slice(1),
    bitFlip: head + String.fromCharCode(tail.charCodeAt(0) ^ (1 << getIndex(6))) + tail.slice(1),
    transposition: head + tail[1] + tail[0] + tail.slice(2),
    insertion: head + character + tail,
    deletion: head + tail.slice(spanLength),
    duplication: head + tail.slice(0, spanLength) + tail,
    truncation: head,
  });
  return mutations[getIndex(mutations.length)];
}

/** Numbers the ids from 0, so that equal payloads give equal games. */
function readLinkWithSequentialIds(text) {
  let idCount = 0;
  return readLink(text, () => `id-${idCount++}`);
}

test('10,000 mutated links each give the original game or none', async () => {
  const random = createSeededRandom(7);
  const games = simulateGames(30)
    .map((steps) => steps.at(-1).game)
    .filter((game) => game.status === 'finished');
  const links = await Promise.all(games.map((game) => createLink(game)));
  const expectedGames = await Promise.all(links.map(readLinkWithSequentialIds));
  expect(expectedGames).not.toContain(null);

  for (let mutationIndex = 0; mutationIndex < MUTATION_COUNT; mutationIndex += 1) {
    const linkIndex = mutationIndex % links.length;
    const game = await readLinkWithSequentialIds(mutateText(links[linkIndex], random));
    expect([null, expectedGames[linkIndex]]).toContainEqual(game);
  }
});
