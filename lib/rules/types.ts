// The data model. Timestamps are milliseconds since the Unix epoch.
import type { CardValue } from './deck';

export const HOLE_COUNT = 9;
export const PLAYOFF_HOLE = 10;
export const HOLE_NUMBERS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 6;
/** Counts the seats of players who left as well. */
export const MAX_SEAT_COUNT = 12;

export const MIN_HOLE_TOTAL = -40;
export const MAX_HOLE_TOTAL = 96;

export const ENTRY_MODES = ['cards', 'total'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export const GAME_STATUSES = ['in_progress', 'tiebreak', 'finished', 'abandoned'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const TIE_RESOLUTIONS = ['none', 'playoff', 'shared'] as const;
export type TieResolution = (typeof TIE_RESOLUTIONS)[number];

export interface Player {
  readonly id: string;
  readonly name: string;
  readonly createdAt: number;
  readonly archived: boolean;
  readonly colorIndex: number;
}

/** What the scorekeeper enters for one player on one hole. */
export type HandInput =
  | { readonly mode: 'cards'; readonly cards: readonly CardValue[] }
  | { readonly mode: 'total'; readonly total: number };

export type HoleEntry = HandInput & { readonly total: number; readonly updatedAt: number };

/** Identifies one cell of the scorecard. */
export interface EntryAddress {
  readonly playerId: string;
  readonly holeNumber: number;
}

export interface Seat {
  readonly playerId: string;
  /** The name when the seat was created, from which a lost Player record is rebuilt. */
  readonly playerName: string;
  readonly joinedAtHole: number;
  /** The first hole not played, or null while the player is active. */
  readonly leftAtHole: number | null;
  /** Ten elements: holes 1 to 9, then the playoff hole. */
  readonly entries: readonly (HoleEntry | null)[];
}

export interface Game {
  readonly id: string;
  readonly createdAt: number;
  /** Set when the game first ends. A correction keeps it, even one that reopens the tiebreak. */
  readonly endedAt: number | null;
  readonly status: GameStatus;
  /** In seating order: the next seat is to the left. */
  readonly seats: readonly Seat[];
  /** The recorded dealers, always including hole 1's. `getDealerId` derives the others. */
  readonly dealerIdByHole: Readonly<Record<number, string>>;
  readonly tieResolution: TieResolution;
  /** The players of the latest playoff hole. */
  readonly playoffPlayerIds: readonly string[];
  /** The number of playoff holes started. */
  readonly playoffHoleCount: number;
  readonly winnerIds: readonly string[];
  /** The play time up to `lastResumedAt`. */
  readonly elapsedSeconds: number;
  /** Null once the game has ended. */
  readonly lastResumedAt: number | null;
  /** The id that the game has on the phone that scored it. */
  readonly importedFrom: string | null;
}
