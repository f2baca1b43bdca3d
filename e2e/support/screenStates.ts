// Every screen, sheet and state of the app, and how to reach it in the preview.
import { expect } from '@playwright/test';

import {
  createFamilyGame,
  createLongNamedGame,
  FAMILY,
  LONG_NAMED_PLAYERS,
} from '@/dev/samples/sampleGames';
import { createSeatLabelLookup } from '@/lib/rules/playerLabels';
import { serializeBackup } from '@/lib/share/backup';
import { encodeShareLink } from '@/lib/share/link';

import {
  addPlayers,
  chooseBackupFile,
  dragBy,
  enterCards,
  enterTotal,
  expectText,
  getControl,
  scanCode,
  tapButtons,
  tapControl,
} from './actions';

const GAME = '/game/sample?scenario=';
const RESULT = '/game/sample/result?scenario=';
const TIE = '/game/sample/tie?scenario=';
/** With this seed, two of four players tie for the lowest card. */
const TIED_DRAW_SEED = 9;
const BACKUP_TEXT = serializeBackup(
  { players: FAMILY.slice(0, 4), games: [createFamilyGame(9)] },
  0,
);

const tapAll =
  (...names) =>
  (page) =>
    tapButtons(page, names);
const selectOption = (name) => (page) => tapControl(page, name, 'radio');
const addNames =
  (...names) =>
  (page) =>
    addPlayers(page, names);
const tapCards =
  (...cards) =>
  (page) =>
    enterCards(page, cards);
const waitForText = (text) => (page) => expectText(page, text);
const chooseFile = (text) => (page) => chooseBackupFile(page, text);
const scanGame = (game) => async (page) =>
  scanCode(page, await encodeShareLink(game, createSeatLabelLookup(game, [])));
const typeTotal = (total) => async (page) => {
  await expect(getControl(page, 'Clear')).toBeVisible();
  for (const toggle of await page.getByText('Type total').all()) await toggle.click();
  await enterTotal(page, total);
};

const RESULT_SCENARIOS = [
  ...['winner', 'winner-two-players', 'winner-long-names', 'winner-late-joiner'],
  ...['winner-playoff', 'winner-playoff-long-names', 'ended-early', 'reopened-tie'],
  ...[2, 3, 4, 5, 6].map((winnerCount) => `shared-${winnerCount}`),
];

/** By state name: the URL, then the steps to run on it. */
export const SCREEN_STATES = {
  'play-empty': ['/?scenario=empty'],
  'play-recent': ['/?scenario=history'],
  'play-running': ['/?scenario=playing'],
  'play-first-hole': ['/?scenario=first-hole'],
  'play-long-names': ['/?scenario=playing-long-names'],
  'play-tiebreak': ['/?scenario=tie'],
  'play-scoring': ['/scoring'],
  'setup-empty': ['/setup?scenario=empty'],
  'setup-regulars': ['/setup?scenario=regulars', tapAll('Marta', 'Tobias', 'Grandma Jo', 'Wes')],
  'setup-error': ['/setup?scenario=empty', addNames('Marta', 'marta')],
  'setup-full': [
    '/setup?scenario=empty',
    addNames(...LONG_NAMED_PLAYERS.map(({ name }) => name), 'Noor'),
  ],
  'dealer-draw': [`${RESULT}winner&seed=${TIED_DRAW_SEED}`, tapAll('Rematch')],
  'dealer-two-players': [`${RESULT}winner-two-players`, tapAll('Rematch')],
  'dealer-long-names': [`${RESULT}winner-long-names`, tapAll('Rematch')],
  'dealer-pick': [
    `${RESULT}winner`,
    tapAll('Rematch'),
    selectOption("I'll pick"),
    selectOption('Wes'),
  ],
  'scorecard-first-hole': [`${GAME}first-hole`],
  'scorecard-running': [`${GAME}playing`],
  'scorecard-long-names': [`${GAME}playing-long-names`],
  'scorecard-roster-changes': [`${GAME}playing-roster-changes`],
  'scorecard-one-player': [`${GAME}one-player-left`],
  'scorecard-playoff': [`${GAME}playoff`],
  'scorecard-tie': [`${GAME}tie`],
  'scorecard-editing': [`${GAME}winner`],
  'hand-empty': [`${GAME}first-hole`, tapAll('Score hole 1')],
  'hand-partial': [
    `${GAME}playing-mid-hole`,
    tapAll('Score hole 6'),
    tapCards(7, 7, 3, -5, 7, 7, 9),
  ],
  'hand-long-names': [
    `${GAME}playing-long-names`,
    tapAll('Score hole 9'),
    tapCards(-5, -5, 12, 12, -5, -5, 12, 12),
  ],
  'hand-total-error': [`${GAME}playing-mid-hole`, tapAll('Score hole 6'), typeTotal(150)],
  'hand-correction': [`${GAME}playing`, tapAll('Wes, hole 1, 22')],
  'hand-discard': [`${GAME}playing`, tapAll('Wes, hole 1, 22'), typeTotal(2), tapAll('Close')],
  'hand-new-winner': [`${GAME}winner`, tapAll('Marta, hole 9, 5'), typeTotal(50), tapAll('Save')],
  'menu-main': [`${GAME}playing`, tapAll('Game menu')],
  'menu-one-player': [`${GAME}one-player-left`, tapAll('Game menu')],
  'menu-add': [`${GAME}playing`, tapAll('Game menu', 'Add player')],
  'menu-add-seat': [`${GAME}playing`, tapAll('Game menu', 'Add player', 'Ines')],
  'menu-remove': [`${GAME}playing-long-names`, tapAll('Game menu', 'Remove player')],
  'menu-remove-confirm': [`${GAME}playing`, tapAll('Game menu', 'Remove player', 'Wes')],
  'menu-dealer': [`${GAME}playing-long-names`, tapAll('Game menu', 'Change dealer')],
  'menu-end': [`${GAME}playing`, tapAll('Game menu', 'End game early')],
  'menu-share-win': [`${GAME}playoff`, tapAll('Game menu', 'Share the win')],
  'tie-two-players': [`${TIE}tie`],
  'tie-long-names': [`${TIE}tie-long-names`],
  'tie-after-playoff': [`${TIE}tie-after-playoff`],
  ...Object.fromEntries(
    RESULT_SCENARIOS.map((name) => [`result-${name}`, [RESULT + name, waitForText('Scorecard')]]),
  ),
  'result-hand': [`${RESULT}winner`, tapAll('Marta, hole 1, 14')],
  'result-typed-hand': [`${RESULT}winner`, tapAll('Marta, hole 2, 3')],
  'result-delete': [`${RESULT}winner`, tapAll('Delete game')],
  'history-empty': ['/history?scenario=empty'],
  'history-games': ['/history?scenario=history'],
  'history-long-names': ['/history?scenario=history-long-names'],
  'history-swiped': [
    '/history?scenario=winner',
    (page) => dragBy(page, getControl(page, /^Marta won/), { deltaX: -120 }),
  ],
  'history-loading': ['/history?scenario=history&storage=history-pending'],
  'history-error': ['/history?scenario=history&storage=history-error'],
  'share-code': [`${RESULT}winner`, tapAll('Share')],
  'share-long-names': [`${RESULT}winner-long-names`, tapAll('Share', 'Copy link')],
  'scan-permission': ['/scan'],
  'scan-denied': ['/scan?camera=denied'],
  'scan-no-camera': ['/scan?camera=none', tapAll('Scan a code')],
  'scan-other-code': ['/scan', (page) => scanCode(page, 'WIFI:S:Clubhouse;;')],
  'scan-paste-field': ['/scan', tapAll('Paste link', 'Open link')],
  'import-preview': ['/scan?scenario=regulars', scanGame(createFamilyGame(9))],
  'import-long-names': [
    '/scan?scenario=regulars',
    scanGame(createLongNamedGame([-40, 96, 1, 2, 3, 4])),
  ],
  'import-match': ['/scan?scenario=regulars', scanGame(createFamilyGame(9)), tapAll(/^Wes/)],
  'import-duplicate': ['/scan?scenario=winner', scanGame(createFamilyGame(9))],
  'import-unreadable': ['/import?fragment=cut'],
  'stats-locked': ['/stats?scenario=history'],
  'stats-locked-empty': ['/stats?scenario=empty&purchase=slow'],
  'stats-unreachable': ['/stats?scenario=history-long-names&purchase=unreachable'],
  'stats-pending': ['/stats?scenario=history&purchase=pending', tapAll('Unlock')],
  'stats-empty': ['/stats?scenario=empty&purchase=owned'],
  'stats-one-game': ['/stats?scenario=winner-two-players&purchase=owned'],
  'stats-wins': ['/stats?scenario=history&purchase=owned'],
  'stats-long-names': [
    '/stats?scenario=history-long-names&purchase=owned',
    selectOption('Consistency'),
  ],
  'profile-regular': ['/stats?scenario=history&purchase=owned', tapAll(/Marta \d+ games/)],
  'profile-long-names': ['/stats?scenario=winner-long-names&purchase=owned', tapAll(/Wolfesch/)],
  'settings-main': ['/settings?scenario=history'],
  'settings-restore': ['/settings?scenario=empty', tapAll('Restore purchase')],
  'players-empty': ['/players?scenario=empty'],
  'players-list': ['/players?scenario=history', tapAll(/^Ben/, /^Archive/)],
  'players-options': ['/players?scenario=history-long-names', tapAll(/^Wolfesch/)],
  'players-rename': ['/players?scenario=history', tapAll(/^Wes/, 'Rename')],
  'players-delete': ['/players?scenario=history', tapAll(/^Noor/, 'Delete')],
  'backup-choose': ['/backup?scenario=empty'],
  'backup-refused': ['/backup?scenario=empty', chooseFile('name,score')],
  'backup-preview': ['/backup?scenario=regulars', chooseFile(BACKUP_TEXT)],
  'backup-duplicate': ['/backup?scenario=winner', chooseFile(BACKUP_TEXT)],
  'backup-progress': [
    '/backup?scenario=empty&storage=write-pending',
    chooseFile(BACKUP_TEXT),
    tapAll('Add 1 game'),
  ],
  'backup-done': ['/backup?scenario=empty', chooseFile(BACKUP_TEXT), tapAll('Add 1 game')],
  'error-not-saved': [`${GAME}playing&storage=write-error`, waitForText('Not saved')],
  'error-unreadable-game': ['/history?scenario=unreadable-game'],
  'error-live-activity': [`${GAME}first-hole&liveActivity=denied`],
  'error-startup': ['/?storage=read-error'],
  'error-crash': ['/scan?camera=crash', tapAll('Scan a code')],
  'error-missing-game': [`${GAME}empty`],
  'error-second-game': ['/dealer?scenario=first-hole'],
  'error-not-found': ['/nowhere'],
};

export async function openScreenState(page, name) {
  const [url, ...steps] = SCREEN_STATES[name];
  await page.goto(url);
  await expect(page.getByRole('heading').last()).toBeVisible();
  for (const runStep of steps) await runStep(page);
  await page.waitForTimeout(300);
}
