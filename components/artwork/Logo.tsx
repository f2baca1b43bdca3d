import { useId } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { GOLD } from '@/lib/theme/colors';

import { GoldGradient } from './GoldGradient';

export function Logo({ size }: { size: number }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden viewBox="20 20 160 160" width={size} height={size}>
      <GoldGradient id={gradientId} />
      <Rect
        width={92}
        height={126}
        rx={13}
        transform="rotate(-13 88 99) translate(42 36)"
        fill="none"
        stroke={GOLD.dark}
        strokeWidth={4}
      />
      <G transform="rotate(7 112 102)" fill={GOLD.ink}>
        <Rect
          transform="translate(66 39)"
          width={92}
          height={126}
          rx={13}
          fill={`url(#${gradientId})`}
        />
        <Ellipse cx={106} cy={138} rx={22} ry={7} />
        <Path d="M106 138V60" stroke={GOLD.ink} strokeWidth={5} strokeLinecap="round" />
        <Path d="M108 59l35 15-35 15z" />
      </G>
    </Svg>
  );
}
