import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Panel';
import { RadioRow } from '@/components/ui/Row';
import type { PlayerLabel } from '@/lib/rules/playerLabels';

interface DealerPickerProps {
  players: readonly PlayerLabel[];
  selectedId: string | undefined;
  onSelect: (player: PlayerLabel) => void;
}

export function DealerPicker({ players, selectedId, onSelect }: DealerPickerProps) {
  return (
    <RowGroup role="radiogroup" aria-label="Dealer">
      {players.map((player) => (
        <RadioRow
          key={player.id}
          title={player.name}
          leading={<Avatar player={player} />}
          isSelected={player.id === selectedId}
          onPress={() => onSelect(player)}
        />
      ))}
    </RowGroup>
  );
}
