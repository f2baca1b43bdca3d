import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  error: { icon: 'alert-circle', color: 'danger' },
  success: { icon: 'checkmark-circle', color: 'success' },
  info: { icon: 'information-circle', color: 'textMuted' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export interface InlineMessageProps {
  text: string;
  tone?: keyof typeof TONES;
  isCentered?: boolean;
}

export function InlineMessage({ text, tone = 'error', isCentered = false }: InlineMessageProps) {
  const { icon, color } = TONES[tone];
  useAnnouncement(text);
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.message, isCentered && styles.centered]}
    >
      <Icon name={icon} size={17} color={color} />
      <Text variant="captionStrong" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
