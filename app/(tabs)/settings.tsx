import Constants from 'expo-constants';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { RestorePurchaseRow } from '@/components/settings/RestorePurchaseRow';
import { SaveBackupRow } from '@/components/settings/SaveBackupRow';
import { TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Footnote, Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { THEME_PREFERENCES } from '@/lib/services/types';
import { useActions, useAppState } from '@/lib/store/hooks';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export default function SettingsRoute() {
  const { theme, liveActivityEnabled } = useAppState((state) => state.settings);
  const playerCount = useAppState((state) => state.players.length);
  const { updateSettings } = useActions();

  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          values={THEME_PREFERENCES}
          labelByValue={THEME_LABELS}
          selectedValue={theme}
          onSelect={(preference) => updateSettings({ theme: preference })}
        />
      </Section>
      <Section title="At the table">
        <RowGroup>
          <Row
            hasChevron
            leading={<Icon name="people-outline" />}
            title="Saved players"
            trailing={<Text color="textMuted">{playerCount}</Text>}
            onPress={() => router.push('/players')}
          />
          <SwitchRow
            leading={<Icon name="phone-portrait-outline" />}
            title="Live Activity"
            subtitle="Show the game on the Lock Screen"
            isOn={liveActivityEnabled}
            onPress={() => updateSettings({ liveActivityEnabled: !liveActivityEnabled })}
          />
        </RowGroup>
      </Section>
      <Section title="Your games">
        <RowGroup>
          <SaveBackupRow />
          <Row
            hasChevron
            leading={<Icon name="folder-open-outline" />}
            title="Add games from a backup"
            onPress={() => router.push('/backup')}
          />
          <RestorePurchaseRow />
        </RowGroup>
      </Section>
      <View style={styles.about}>
        <Logo size={40} />
        <Footnote>{'No account. No ads.\nEverything stays on this phone.'}</Footnote>
        <Footnote>Low Nine {Constants.expoConfig?.version}</Footnote>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingVertical: 12,
  },
});
