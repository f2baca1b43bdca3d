import { StyleSheet, View } from 'react-native';

import { Medallion } from '@/components/artwork/Medallion';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatGroupInitials, formatNames } from '@/lib/format/gameText';
import { formatCount } from '@/lib/format/numbers';
import { formatMonth } from '@/lib/format/time';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import {
  findRunningMonthLead,
  getClubhouseTitles,
  type MonthlyLead,
  type Statistics,
} from '@/lib/stats/statistics';
import { useCurrentTime, usePlayerLabels } from '@/lib/store/hooks';
import { useLayout } from '@/lib/theme/useLayout';

function describeRunningLead(
  { playerIds, monthStart, winCount }: MonthlyLead,
  getLabel: LabelLookup,
): string {
  const verb = playerIds.length > 1 ? 'lead' : 'leads';
  return `${formatNames(playerIds, getLabel)} ${verb} ${formatMonth(monthStart)} with ${formatCount(winCount, 'win')}`;
}

/** The latest clubhouse title, or the running month's leader until one has been won. */
export function ChampionCard({ statistics }: { statistics: Statistics }) {
  const now = useCurrentTime();
  const getLabel = usePlayerLabels();
  const { hasLargeText, isNarrow } = useLayout();
  const [title] = getClubhouseTitles(statistics, now);
  const runningLead = findRunningMonthLead(statistics, now);
  const featuredLead = title ?? runningLead;
  if (!featuredLead) return null;

  const { playerIds, monthStart, winCount } = featuredLead;
  const isShared = playerIds.length > 1;
  const winsText = formatCount(winCount, 'win') + (title ? ' that month' : ' so far');
  return (
    <Panel accessible isHighlighted style={styles.card}>
      {!hasLargeText && (
        <Medallion initials={formatGroupInitials(playerIds, getLabel)} width={isNarrow ? 64 : 92} />
      )}
      <View style={styles.text}>
        <Text
          variant="overline"
          color="accentText"
        >{`${formatMonth(monthStart)} ${title ? 'champion' : 'leader'}${isShared ? 's' : ''}`}</Text>
        <Text variant={isShared ? 'subheading' : 'heading'}>
          {formatNames(playerIds, getLabel)}
        </Text>
        <Text variant="caption" color="textMuted">
          {title && runningLead ? describeRunningLead(runningLead, getLabel) : winsText}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  text: { flex: 1, gap: 3 },
});
