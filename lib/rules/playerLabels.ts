// How the players of one group are told apart: name, initials and colour.
import { countOccurrences } from './collections';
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

interface InitialsCandidates {
  readonly firstLetter: string;
  /** The first letters of the first and last word, or the first two letters of a single word. */
  readonly preferred: string;
  /** The first letter with each other letter, from the last one backwards. */
  readonly alternatives: readonly string[];
}

function getInitialsCandidates(name: string): InitialsCandidates {
  const words = name.split(' ').map(splitGraphemes);
  const [leadingLetter = '', ...otherLetters] = words.flat();
  const firstLetter = leadingLetter.toUpperCase();
  const secondLetter = words.slice(1).at(-1)?.[0]?.toUpperCase() ?? otherLetters[0] ?? '';
  const alternatives = otherLetters.map((letter) => firstLetter + letter).reverse();
  return { firstLetter, preferred: firstLetter + secondLetter, alternatives };
}

/** One letter where it is unique, otherwise two. Of equal pairs, the later takes an unused one. */
function assignInitials(names: readonly string[]): string[] {
  const candidates = names.map(getInitialsCandidates);
  const firstLetterCounts = countOccurrences(candidates.map(({ firstLetter }) => firstLetter));
  const preferredInitials = candidates.map(({ preferred }) => preferred);
  const usedInitials = new Set(preferredInitials);
  return candidates.map(({ firstLetter, preferred, alternatives }, index) => {
    if (firstLetterCounts.get(firstLetter) === 1) return firstLetter;
    if (preferredInitials.indexOf(preferred) === index) return preferred;
    const initials =
      alternatives.find((alternative) => !usedInitials.has(alternative)) ?? preferred;
    usedInitials.add(initials);
    return initials;
  });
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
