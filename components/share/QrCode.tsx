import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { plainRenderer, QrCodeSvg } from 'react-native-qr-svg';

import { RADIUS } from '@/lib/theme/metrics';

/** The library's default style leaves gaps between the modules, which scanners fail to read. */
const SOLID_RENDERER = { ...plainRenderer, options: { padding: 0 } };
/** Four modules of a code that is 61 modules wide. The code of every game is wider. */
const QUIET_ZONE_RATIO = 4 / (61 + 2 * 4);

/** Black on white in both themes. Shows a spinner while `link` is null. */
export const QrCode = memo(function QrCode({ link, size }: { link: string | null; size: number }) {
  const frameSize = Math.floor(size * (1 - 2 * QUIET_ZONE_RATIO));
  const style = [styles.frame, { width: size, height: size }];
  if (link === null) {
    return (
      <View style={style}>
        <ActivityIndicator aria-label="Making the code" size="large" color="black" />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label="QR code for this game" style={style}>
      <QrCodeSvg
        value={link}
        frameSize={frameSize}
        errorCorrectionLevel="L"
        renderer={SOLID_RENDERER}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.panel,
    backgroundColor: 'white',
    boxShadow: '0 1px 4px #00000020',
  },
});
