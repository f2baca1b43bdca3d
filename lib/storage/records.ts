// The stored records: their keys, their schemas and their versioned JSON envelope.
import { z } from 'zod';

import { parseJson } from '@/lib/rules/json';
import { gameSchema, idSchema, playerSchema, timestampSchema } from '@/lib/rules/schemas';
import { ENTRY_MODES, type Game } from '@/lib/rules/types';
import { THEME_PREFERENCES } from '@/lib/services/types';

const RECORD_VERSION = 1;
const GAME_KEY_PREFIX = 'game:';
/**
 * On iOS, AsyncStorage keeps values of up to 1,024 characters in one shared file, and loses a key
 * if the app is killed while its value shrinks below that length.
 */
const MIN_RECORD_LENGTH = 1025;

const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  liveActivityEnabled: z.boolean(),
  entryMode: z.enum(ENTRY_MODES),
});
const purchaseSchema = z.object({ entitlementActive: z.boolean(), checkedAt: z.string() });
const liveActivitySchema = z.object({
  activityId: z.string(),
  gameId: idSchema,
  expiresAt: timestampSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

/** The records of which there is one each, by storage key. */
export interface SingletonRecords {
  players: readonly z.infer<typeof playerSchema>[];
  settings: Settings;
  purchase: z.infer<typeof purchaseSchema> | null;
  liveActivity: z.infer<typeof liveActivitySchema> | null;
  activeGameKey: string | null;
  /** The unreadable records of which the user has been told. */
  reportedKeys: readonly string[];
}

export type SingletonKey = keyof SingletonRecords;

export const DEFAULT_RECORDS: SingletonRecords = {
  players: [],
  settings: { theme: 'system', liveActivityEnabled: true, entryMode: 'cards' },
  purchase: null,
  liveActivity: null,
  activeGameKey: null,
  reportedKeys: [],
};

function createEnvelopeSchema<Data>(dataSchema: z.ZodType<Data>): z.ZodType<{ data: Data }> {
  return z.object({ version: z.literal(RECORD_VERSION), data: dataSchema });
}

const gameRecordSchema = createEnvelopeSchema(gameSchema);

const singletonSchemas: { [Key in SingletonKey]: z.ZodType<{ data: SingletonRecords[Key] }> } = {
  players: createEnvelopeSchema(z.array(playerSchema)),
  settings: createEnvelopeSchema(settingsSchema),
  purchase: createEnvelopeSchema(purchaseSchema.nullable()),
  liveActivity: createEnvelopeSchema(liveActivitySchema.nullable()),
  activeGameKey: createEnvelopeSchema(z.string().nullable()),
  reportedKeys: createEnvelopeSchema(z.array(z.string())),
};

export function serializeRecord(data: Game | SingletonRecords[SingletonKey]): string {
  return JSON.stringify({ version: RECORD_VERSION, data }).padEnd(MIN_RECORD_LENGTH);
}

/** Returns null when `text` is unreadable. */
export function parseSingletonRecord<Key extends SingletonKey>(
  key: Key,
  text: string,
): { data: SingletonRecords[Key] } | null {
  return parseJson(text, singletonSchemas[key]);
}

/** Game keys sort by creation date. */
export function getGameKey(game: Game): string {
  return `${GAME_KEY_PREFIX}${new Date(game.createdAt).toISOString()}:${game.id}`;
}

export function isGameKey(key: string): boolean {
  return key.startsWith(GAME_KEY_PREFIX);
}

/** Returns null when `text` is unreadable or holds a game that belongs under another key. */
export function parseGameRecord(key: string, text: string): Game | null {
  const game = parseJson(text, gameRecordSchema)?.data;
  return game && getGameKey(game) === key ? game : null;
}
