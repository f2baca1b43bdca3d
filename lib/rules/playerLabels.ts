// How the players of one group are told apart: name, initials and colour.
import { COLOR_INDEXES, findPlayerById } from './players';
import type { Game, Player } from './types';

export interface PlayerLabel {
  readonly id: string;
  readonly name: string;
  readonly initials: string;
  readonly colorIndex: number;
}

export type LabelLookup = (playerId: string) => PlayerLabel;

/**
 * A flag, or a code point with its combining marks, skin tone and joined emoji. Hermes has no
 * Intl.Segmenter.
 */
const GRAPHEME_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** In order of preference: one letter, two leading letters, then the first and last letter. */
function getInitialsCandidates(name: string): string[] {
  const [firstWord = [], ...otherWords] = name.split(' ').map(splitGraphemes);
  const lastWord = otherWords.at(-1);
  const firstLetter = firstWord[0]?.toUpperCase() ?? '';
  const secondLetter = lastWord?.[0]?.toUpperCase() ?? firstWord[1] ?? '';
  const lastLetter = (lastWord ?? firstWord.slice(1)).at(-1) ?? '';
  return [firstLetter, firstLetter + secondLetter, firstLetter + lastLetter];
}

function assignInitials(names: readonly string[]): string[] {
  const candidateLists = names.map(getInitialsCandidates);
  const isUnique = (initials: string, index: number) =>
    candidateLists.filter((candidates) => candidates[index] === initials).length === 1;
  return candidateLists.map((candidates) => candidates.find(isUnique) ?? candidates[1] ?? '');
}

/** A repeated colour is replaced by one that nobody has, while there is one. */
function assignColorIndexes(preferredIndexes: readonly number[]): number[] {
  const freeIndexes = COLOR_INDEXES.filter((colorIndex) => !preferredIndexes.includes(colorIndex));
  return preferredIndexes.map((colorIndex, index) =>
    preferredIndexes.indexOf(colorIndex) === index
      ? colorIndex
      : (freeIndexes.shift() ?? colorIndex),
  );
}

export function createLabels(
  players: readonly Pick<Player, 'id' | 'name' | 'colorIndex'>[],
): PlayerLabel[] {
  const initials = assignInitials(players.map((player) => player.name));
  const colorIndexes = assignColorIndexes(players.map((player) => player.colorIndex));
  return players.map(({ id, name }, index) => ({
    id,
    name,
    initials: initials[index] ?? '',
    colorIndex: colorIndexes[index] ?? 0,
  }));
}

export function createLabelLookup(
  players: readonly Pick<Player, 'id' | 'name' | 'colorIndex'>[],
): LabelLookup {
  const labelById = new Map(createLabels(players).map((label) => [label.id, label]));
  return (playerId) => {
    const label = labelById.get(playerId);
    if (!label) throw new Error(`playerId ${playerId} has no label`);
    return label;
  };
}

/** Labels the seats of `game` with the current names in `players`, or else the stored names. */
export function createSeatLabelLookup(game: Game, players: readonly Player[]): LabelLookup {
  return createLabelLookup(
    game.seats.map(
      ({ playerId: id, playerName: name }) =>
        findPlayerById(players, id) ?? { id, name, colorIndex: 0 },
    ),
  );
}
