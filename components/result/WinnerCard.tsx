import { StyleSheet, View } from 'react-native';

import { FigureRow } from '@/components/ui/FigureRow';
import { DiamondDivider, Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import type { Game } from '@/lib/rules/types';
import { useCurrentTime } from '@/lib/store/hooks';
import { useLayout } from '@/lib/theme/useLayout';

import { GoldFrame } from './GoldFrame';
import { Headline } from './Headline';
import { describeLateWinners, describeResult, formatGameDetails } from './resultText';
import { WinnerMedallions } from './WinnerMedallions';

interface WinnerCardProps {
  game: Game;
  getLabel: LabelLookup;
  isAnimated?: boolean;
}

export function WinnerCard({ game, getLabel, isAnimated = false }: WinnerCardProps) {
  const now = useCurrentTime();
  const { isShort } = useLayout();
  const { overline, headline, subtitle, figures } = describeResult(game, getLabel);
  return (
    <GoldFrame>
      <Text variant="wideOverline" color="accentText" isCentered>
        {overline}
      </Text>
      <WinnerMedallions
        winners={game.winnerIds.map(getLabel)}
        maxWidth={isShort ? 140 : 188}
        isAnimated={isAnimated}
      />
      <View style={styles.names}>
        <Headline text={headline} maxFontSize={game.status === 'finished' ? 56 : 32} />
        <Text isCentered>{subtitle}</Text>
        {describeLateWinners(game, getLabel).map((note) => (
          <Text key={note} variant="captionStrong" color="accentText" isCentered>
            {note}
          </Text>
        ))}
      </View>
      <View style={styles.details}>
        <DiamondDivider />
        {figures.length > 0 && <FigureRow figures={figures} />}
        <Footnote>{formatGameDetails(game, now)}</Footnote>
      </View>
    </GoldFrame>
  );
}

const styles = StyleSheet.create({
  names: { gap: 4 },
  details: { gap: 14, marginTop: 8 },
});
