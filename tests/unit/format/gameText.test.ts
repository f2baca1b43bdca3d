import { playHole } from '@/dev/samples/gameBuilder';
import {
  formatLead,
  formatNames,
  formatOutcome,
  formatProgress,
  formatSeatNote,
} from '@/lib/format/gameText';
import { abandonGame } from '@/lib/rules/game';
import { shareWin, startPlayoff } from '@/lib/rules/outcome';
import { createLabelLookup } from '@/lib/rules/playerLabels';
import {
  createTestGame,
  LATER_TIME,
  PLAYERS,
  playPlayoff,
  playRound,
  repeatHole,
} from '@/tests/support/games';

const getLabel = createLabelLookup(PLAYERS);
const tiedGame = playRound([[1, 1]]);
const gameOnHole6 = repeatHole(createTestGame(2), 5, [1, 2]);

test.each([
  ['Ann', ['ann']],
  ['Ann & Ben', ['ann', 'ben']],
  ['Ann, Ben, Cy & Dee', ['ann', 'ben', 'cy', 'dee']],
])('formatNames writes "%s"', (expectedText, playerIds) => {
  expect(formatNames(playerIds, getLabel)).toBe(expectedText);
});

test.each([
  ['No leader yet', null],
  ['Ann leads by 3', { playerIds: ['ann'], total: 4, margin: 3 }],
  ['Ann leads', { playerIds: ['ann'], total: 4, margin: null }],
  ['Tied', { playerIds: ['ann', 'ben'], total: 4, margin: 3 }],
])('formatLead writes "%s"', (expectedText, lead) => {
  expect(formatLead(lead, getLabel)).toBe(expectedText);
});

test.each([
  ['Hole 6 of 9', gameOnHole6],
  ['Tiebreak', tiedGame],
  ['Playoff hole', startPlayoff(tiedGame)],
  ['Playoff hole 2', startPlayoff(playPlayoff(tiedGame, [5, 5]))],
])('formatProgress writes "%s"', (expectedText, game) => {
  expect(formatProgress(game)).toBe(expectedText);
});

test.each([
  ['Ann won', playRound([[1, 2]])],
  ['Ben won the playoff', playPlayoff(tiedGame, [5, 4])],
  ['Ann & Ben shared the win', shareWin(tiedGame, LATER_TIME)],
  ['3 players shared the win', shareWin(playRound([[1, 1, 1]]), LATER_TIME)],
  ['Tie not settled', tiedGame],
  ['Ended after hole 5', abandonGame(gameOnHole6, LATER_TIME)],
  ['Ended during hole 1', abandonGame(playHole(createTestGame(2), [1]), LATER_TIME)],
])('formatOutcome writes "%s"', (expectedText, game) => {
  expect(formatOutcome(game, getLabel)).toBe(expectedText);
});

test.each([
  [null, 1, null],
  ['Joined at hole 4', 4, null],
  ['Left after hole 6', 1, 7],
  ['Joined at hole 4 · Left after hole 6', 4, 7],
  ['Left before playing', 4, 4],
])('formatSeatNote returns %j', (expectedText, joinedAtHole, leftAtHole) => {
  expect(formatSeatNote({ joinedAtHole, leftAtHole })).toBe(expectedText);
});
