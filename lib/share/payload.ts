// The payload of a share link: a finished game with totals in place of cards, and seat indexes in
// place of player ids.
import { z } from 'zod';

import { getDealerId } from '@/lib/rules/dealer';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { gameSchema } from '@/lib/rules/schemas';
import { getPlayerIds } from '@/lib/rules/seats';
import { MAX_SEAT_COUNT, type Game } from '@/lib/rules/types';

const PAYLOAD_VERSION = 1;

/** Checks the structure. `createGameFromPayload` checks the values. */
export const payloadSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  id: z.string(),
  createdAt: z.number(),
  endedAt: z.number(),
  seconds: z.number(),
  players: z
    .array(
      z.object({
        name: z.string(),
        joined: z.number(),
        left: z.number().nullable(),
        totals: z.array(z.number().nullable()),
      }),
    )
    .max(MAX_SEAT_COUNT),
  dealer: z.number(),
  playoff: z.array(z.number()),
  playoffHoles: z.number(),
  resolution: z.string(),
  winners: z.array(z.number()),
});

export type SharePayload = z.infer<typeof payloadSchema>;

export function createPayload(game: Game, getLabel: LabelLookup): SharePayload {
  if (game.status !== 'finished' || game.endedAt === null) {
    throw new Error(`status must be "finished" to share a game, received "${game.status}"`);
  }
  const playerIds = getPlayerIds(game.seats);
  const getSeatIndex = (playerId: string) => playerIds.indexOf(playerId);
  return {
    version: PAYLOAD_VERSION,
    id: game.importedFrom ?? game.id,
    createdAt: game.createdAt,
    endedAt: game.endedAt,
    seconds: game.elapsedSeconds,
    players: game.seats.map((seat) => ({
      name: getLabel(seat.playerId).name,
      joined: seat.joinedAtHole,
      left: seat.leftAtHole,
      totals: seat.entries.map((entry) => entry?.total ?? null),
    })),
    dealer: getSeatIndex(getDealerId(game, 1)),
    playoff: game.playoffPlayerIds.map(getSeatIndex),
    playoffHoles: game.playoffHoleCount,
    resolution: game.tieResolution,
    winners: game.winnerIds.map(getSeatIndex),
  };
}

/**
 * Builds a game with new ids for itself and its players. Returns null when a value is invalid or
 * the recomputed winners differ from `payload.winners`.
 */
export function createGameFromPayload(payload: SharePayload, createId: () => string): Game | null {
  const seats = payload.players.map((player) => ({
    playerId: createId(),
    playerName: player.name,
    joinedAtHole: player.joined,
    leftAtHole: player.left,
    entries: player.totals.map((total) =>
      total === null ? null : { mode: 'total', total, updatedAt: payload.endedAt },
    ),
  }));
  const getPlayerId = (seatIndex: number) => seats[seatIndex]?.playerId;
  const result = gameSchema.safeParse({
    id: createId(),
    createdAt: payload.createdAt,
    endedAt: payload.endedAt,
    status: 'finished',
    seats,
    dealerIdByHole: { 1: getPlayerId(payload.dealer) },
    tieResolution: payload.resolution,
    playoffPlayerIds: payload.playoff.map(getPlayerId),
    playoffHoleCount: payload.playoffHoles,
    winnerIds: payload.winners.map(getPlayerId),
    elapsedSeconds: payload.seconds,
    lastResumedAt: null,
    importedFrom: payload.id,
  } satisfies Record<keyof Game, unknown>);
  return result.data ?? null;
}
