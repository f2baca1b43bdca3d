import { DealerPicker } from '@/components/setup/DealerPicker';
import { useCloseSheet } from '@/components/ui/BottomSheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { changeDealer, getDealerId } from '@/lib/rules/dealer';
import { getCurrentHole, getHoleSeats } from '@/lib/rules/holes';
import { isActiveSeat } from '@/lib/rules/seats';
import { useActions } from '@/lib/store/hooks';

import type { MenuPageProps } from './types';

export function ChangeDealerPage({ game, getLabel }: MenuPageProps) {
  const closeSheet = useCloseSheet();
  const { updateGame } = useActions();
  const currentHole = getCurrentHole(game);
  return (
    <SheetContent
      title="Who deals this hole?"
      message="The deal passes left from them on the holes that follow."
    >
      <DealerPicker
        players={getHoleSeats(game, currentHole)
          .filter(isActiveSeat)
          .map((seat) => getLabel(seat.playerId))}
        selectedId={getDealerId(game, currentHole)}
        onSelect={({ id }) =>
          closeSheet(() => updateGame(game.id, (current) => changeDealer(current, id)))
        }
      />
    </SheetContent>
  );
}
