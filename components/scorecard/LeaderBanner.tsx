import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatLead, formatNames, formatOutcome } from '@/lib/format/gameText';
import { formatCount } from '@/lib/format/numbers';
import { getDealerId, getFirstPlayerId } from '@/lib/rules/dealer';
import { countCompletedHoles, getOpenHole, isGameRunning } from '@/lib/rules/holes';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import type { Lead } from '@/lib/rules/standings';
import { HOLE_COUNT, type Game } from '@/lib/rules/types';
import { createThemedStyles } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { GameClock } from './GameClock';

/** A longer title is set smaller, to leave the height to the scores. */
const MAX_HEADING_LENGTH = 22;

interface LeaderBannerProps {
  game: Game;
  lead: Lead | null;
  getLabel: LabelLookup;
}

function describeBanner({ game, lead, getLabel }: LeaderBannerProps) {
  if (!isGameRunning(game)) {
    return { title: formatOutcome(game, getLabel), subtitle: 'Tap a score to correct it' };
  }
  const title = formatLead(lead, getLabel);
  if (!lead) return { title, subtitle: 'The lowest total wins' };
  const progress = `After ${formatCount(countCompletedHoles(game), 'hole')}`;
  const isTied = lead.playerIds.length > 1;
  return {
    title,
    subtitle: isTied ? `${progress}\n${formatNames(lead.playerIds, getLabel)}` : progress,
  };
}

function getTableRoles(game: Game, holeNumber: number): [string, string][] {
  return Object.entries({
    Dealer: getDealerId(game, holeNumber),
    'Plays first': getFirstPlayerId(game, holeNumber),
    ...(holeNumber < HOLE_COUNT && { 'Next dealer': getDealerId(game, holeNumber + 1) }),
  });
}

export function LeaderBanner(props: LeaderBannerProps) {
  const styles = useStyles();
  const { game, lead, getLabel } = props;
  const { isNarrow } = useLayout();
  const { title, subtitle } = describeBanner(props);
  const openHole = getOpenHole(game);
  return (
    <Panel isHighlighted style={styles.banner}>
      <View style={styles.lead}>
        <Icon name={lead ? 'trophy' : 'golf'} size={26} />
        <View style={styles.leadText}>
          <Text variant={title.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}>
            {title}
          </Text>
          <View style={styles.subtitleLine}>
            <Text variant="caption" color="textMuted" style={styles.subtitle}>
              {subtitle}
            </Text>
            {game.endedAt === null && <GameClock game={game} />}
          </View>
        </View>
      </View>
      {openHole !== null && (
        <View style={styles.roles}>
          {getTableRoles(game, openHole).map(([role, playerId]) => (
            <View key={role} accessible style={styles.role}>
              <Text variant="overline" color="textMuted" style={styles.roleLabel}>
                {role}
              </Text>
              <Text variant={isNarrow ? 'captionStrong' : 'label'}>{getLabel(playerId).name}</Text>
            </View>
          ))}
        </View>
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { gap: 10, paddingHorizontal: 14, paddingVertical: 12 },
  lead: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  leadText: { flex: 1 },
  subtitleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  subtitle: { flex: 1 },
  roles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    rowGap: 8,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  role: { flexGrow: 1, flexShrink: 1, gap: 2 },
  roleLabel: { letterSpacing: 0.6 },
}));
