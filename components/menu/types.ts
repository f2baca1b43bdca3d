import type { LabelLookup } from '@/lib/rules/playerLabels';
import type { Game } from '@/lib/rules/types';

export type MenuPage =
  'main' | 'addPlayer' | 'removePlayer' | 'changeDealer' | 'shareWin' | 'endGame';

export interface MenuPageProps {
  game: Game;
  getLabel: LabelLookup;
}
