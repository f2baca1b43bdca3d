import { View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatHandError } from '@/lib/format/handText';
import { MINUS_SIGN } from '@/lib/format/numbers';
import type { HandError } from '@/lib/rules/entries';
import type { HandDraft } from '@/lib/rules/handDraft';
import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { createFontSize } from '@/lib/theme/typography';
import { useLayout } from '@/lib/theme/useLayout';

interface TotalDisplayProps {
  playerName: string;
  draft: HandDraft;
  error: HandError | null;
}

export function TotalDisplay({ playerName, draft, error }: TotalDisplayProps) {
  const styles = useStyles();
  const font = createFontSize(useLayout().isTall ? 96 : 56);
  const text = (draft.isNegative ? MINUS_SIGN : '') + draft.digits;
  return (
    <Panel style={[styles.panel, error && styles.invalid]}>
      <Text variant="overline" color="textMuted" isCentered>{`${playerName}'s total`}</Text>
      <View
        accessible
        role="status"
        aria-label={`Total ${text || 'empty'}`}
        style={[
          styles.value,
          { height: font.lineHeight },
          draft.totalSelection !== null && styles.selected,
        ]}
      >
        <Text variant="display" style={font}>
          {text}
        </Text>
        {draft.totalSelection === null && <View style={styles.caret} />}
      </View>
      <View style={styles.message}>{error && <InlineMessage text={formatHandError(error)} />}</View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 12 },
  invalid: { borderColor: colors.danger },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginVertical: 4,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accentTint },
  caret: { width: 3, height: '64%', borderRadius: 2, backgroundColor: colors.accent },
  message: { minHeight: 18, maxWidth: '100%' },
}));
