// The valid values of a Player and a Game. Storage, links and backups all validate with these.
import { z } from 'zod';

import { isConsistentGame } from './consistency';
import { CARD_VALUES } from './deck';
import { HAND_SIZE } from './handScore';
import { findNameError, normalizeName } from './playerName';
import { COLOR_INDEXES } from './players';
import {
  GAME_STATUSES,
  HOLE_COUNT,
  MAX_HOLE_TOTAL,
  MAX_SEAT_COUNT,
  MIN_HOLE_TOTAL,
  MIN_PLAYER_COUNT,
  PLAYOFF_HOLE,
  TIE_RESOLUTIONS,
  type Game,
  type Player,
} from './types';

/** Keeps the year at four digits, so that ISO dates sort as text. */
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** Ids appear in storage keys and routes, so they are limited to URL-safe characters. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
const holeTotalSchema = z.int().min(MIN_HOLE_TOTAL).max(MAX_HOLE_TOTAL);
const holeNumberSchema = z.int().min(1).max(HOLE_COUNT);
const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .refine((name) => findNameError(name, []) === null);

export const playerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  archived: z.boolean(),
  colorIndex: z.literal(COLOR_INDEXES),
}) satisfies z.ZodType<Player>;

const entryFields = { total: holeTotalSchema, updatedAt: timestampSchema };
const cardsSchema = z.array(z.literal(CARD_VALUES)).length(HAND_SIZE);

const entrySchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('cards'), cards: cardsSchema, ...entryFields }),
  z.object({ mode: z.literal('total'), ...entryFields }),
]);

const seatSchema = z.object({
  playerId: idSchema,
  playerName: nameSchema,
  joinedAtHole: holeNumberSchema,
  leftAtHole: holeNumberSchema.nullable(),
  entries: z.array(entrySchema.nullable()).length(PLAYOFF_HOLE),
});

const gameFieldsSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  status: z.enum(GAME_STATUSES),
  seats: z.array(seatSchema).min(MIN_PLAYER_COUNT).max(MAX_SEAT_COUNT),
  dealerIdByHole: z.record(z.string().regex(/^([1-9]|10)$/), idSchema),
  tieResolution: z.enum(TIE_RESOLUTIONS),
  playoffPlayerIds: z.array(idSchema),
  playoffHoleCount: z.int().min(0),
  winnerIds: z.array(idSchema),
  elapsedSeconds: z.int().min(0),
  lastResumedAt: timestampSchema.nullable(),
  importedFrom: idSchema.nullable(),
});

/** Compiled, because validation is most of the cost of loading a history or a backup. */
export const gameSchema: z.ZodType<Game> = z.compile(gameFieldsSchema.refine(isConsistentGame));
