import { useIsFocused } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { HeaderButton } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatCount } from '@/lib/format/numbers';
import { isGameKey } from '@/lib/storage/records';
import { useActions, useAppState } from '@/lib/store/hooks';
import type { Notice } from '@/lib/store/state';
import { DENSE_TEXT_SCALE, SCREEN_MARGIN } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

function describeNotice(notice: Notice): { title: string; message: string } {
  if (notice.code === 'live_activity_denied') {
    return {
      title: 'Live Activity is off',
      message: "Allow it in your phone's settings, then turn it on in Low Nine's Settings.",
    };
  }
  const subject = notice.keys.every(isGameKey)
    ? formatCount(notice.keys.length, 'saved game')
    : 'Some saved data';
  return {
    title: `${subject} can't be read`,
    message: 'Nothing was deleted, and everything else has loaded.',
  };
}

interface BannerProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  isError?: boolean;
}

function Banner({ title, message, actionLabel, onAction, isError = false }: BannerProps) {
  const styles = useStyles();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Panel isHighlighted={!isError} style={[styles.banner, isError && styles.errorBanner]}>
      <Icon
        name={isError ? 'alert-circle' : 'information-circle'}
        color={isError ? 'danger' : 'accentText'}
      />
      <View accessible role="alert" style={styles.text}>
        <Text variant="captionStrong" maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
          {message}
        </Text>
      </View>
      <HeaderButton label={actionLabel} onPress={onAction} />
    </Panel>
  );
}

/** The storage and system notices, shown under the header of the focused screen. */
export const NoticeList = memo(function NoticeList() {
  const hasFailedWrite = useAppState((state) => state.hasFailedWrite);
  const notices = useAppState((state) => state.notices);
  const { retryWrites, dismissNotice } = useActions();
  if (!useIsFocused()) return null;
  return (
    <>
      {hasFailedWrite && (
        <Banner
          isError
          title="Not saved"
          message="Keep Low Nine open, and free up some space on this phone."
          actionLabel="Retry"
          onAction={() => void retryWrites()}
        />
      )}
      {notices.map((notice) => (
        <Banner
          key={notice.code}
          {...describeNotice(notice)}
          actionLabel="OK"
          onAction={() => dismissNotice(notice)}
        />
      ))}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 4,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 8,
  },
  errorBanner: { borderColor: colors.danger },
  text: { flex: 1, marginLeft: 10 },
}));
