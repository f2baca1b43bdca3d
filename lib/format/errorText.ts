import { MAX_NAME_LENGTH, normalizeName, type NameError } from '@/lib/rules/playerName';
import type { RosterError } from '@/lib/rules/roster';
import { MAX_PLAYER_COUNT, MAX_SEAT_COUNT } from '@/lib/rules/types';

export const UNREADABLE_LINK_MESSAGE = "This link can't be read";

export const ROSTER_ERROR_MESSAGES: Readonly<Record<RosterError, string>> = {
  roster_locked: "The players can't change now",
  player_limit: `Maximum ${MAX_PLAYER_COUNT} players`,
  seat_limit: `A scorecard holds ${MAX_SEAT_COUNT} players, counting those who left`,
  already_seated: 'Already in this game',
  already_left: "Left this game and can't rejoin it",
  round_finished: 'Has finished the round',
};

export function formatNameError(error: NameError, name: string): string {
  switch (error) {
    case 'name_empty':
      return 'Enter a name';
    case 'name_too_long':
      return `Names can have up to ${MAX_NAME_LENGTH} characters`;
    case 'name_duplicate':
      return `There is already a player called ${normalizeName(name)}`;
  }
}
