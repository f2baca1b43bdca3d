import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { GOLD } from '@/lib/theme/colors';

/** Defines the metallic fill for artwork that is 200 units wide. */
export function GoldGradient({ id }: { id: string }) {
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={40} y1={0} x2={160} y2={180}>
        <Stop offset={0.1} stopColor={GOLD.highlight} />
        <Stop offset={0.55} stopColor={GOLD.base} />
        <Stop offset={1} stopColor={GOLD.shadow} />
      </LinearGradient>
    </Defs>
  );
}
