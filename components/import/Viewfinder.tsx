import { router, useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getImportPath } from '@/components/shell/navigation';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Panel } from '@/components/ui/Panel';
import { Footnote } from '@/components/ui/Section';
import { useServices } from '@/lib/services/ServicesContext';
import { findLinkFragment } from '@/lib/share/linkText';
import { useAppState } from '@/lib/store/hooks';
import { GOLD } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';

const CORNER_MARKS_PATH =
  'M2 20V10Q2 2 10 2H20M80 2H90Q98 2 98 10V20M98 80V90Q98 98 90 98H80M20 98H10Q2 98 2 90V80';

export function Viewfinder({ onUnavailable }: { onUnavailable: () => void }) {
  const { scanner } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useAppState((state) => state.isForeground);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  // The camera reports a code on every frame, and only the first report may navigate.
  const hasScannedRef = useRef(false);

  function handleCode(text: string) {
    if (hasScannedRef.current) return;
    const fragment = findLinkFragment(text);
    setHasSeenOtherCode(fragment === null);
    if (fragment === null) return;
    hasScannedRef.current = true;
    playSuccessHaptic();
    router.replace(getImportPath(fragment));
  }

  return (
    <>
      <Panel style={styles.camera}>
        <scanner.CameraView
          isActive={isFocused && isForeground}
          onCode={handleCode}
          onUnavailable={onUnavailable}
        />
        <View aria-hidden style={styles.overlay}>
          <Svg viewBox="0 0 100 100" width="76%" height="76%">
            <Path
              d={CORNER_MARKS_PATH}
              fill="none"
              stroke={GOLD.bright}
              strokeWidth={1.4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </Panel>
      {hasSeenOtherCode && <InlineMessage isCentered text="That code isn't a Low Nine game" />}
      <Footnote>On the other phone, open the game and tap Share.</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  camera: { flexGrow: 1, minHeight: 280, borderRadius: RADIUS.card },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
