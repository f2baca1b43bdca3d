import { Text } from '@/components/ui/Text';
import { sumValues } from '@/lib/rules/collections';
import { GOLD } from '@/lib/theme/colors';
import { createFontSize } from '@/lib/theme/typography';
import { useLayout } from '@/lib/theme/useLayout';

import { FRAME_PADDING } from './GoldFrame';

const MIN_FONT_SIZE = 19;
const WRAPPED_FONT_SIZE = 32;

/** The approximate advance of `character` in Fraunces Bold, in ems. */
function estimateCharacterWidth(character: string): number {
  if (/[MWmw\u{2E80}-\u{1FAFF}]/u.test(character)) return 1.05;
  return character === character.toLowerCase() ? 0.58 : 0.78;
}

function estimateTextWidth(text: string): number {
  return sumValues(Array.from(text, estimateCharacterWidth));
}

/** The size at which the widest of `lines` fills `width`. */
function getFittingSize(lines: readonly string[], width: number): number {
  return width / Math.max(...lines.map(estimateTextWidth));
}

/** The name on a `GoldFrame`. Each line of `text` shrinks to fit, and wraps if that is too small. */
export function Headline({ text, maxFontSize }: { text: string; maxFontSize: number }) {
  const width = useLayout().contentWidth - 2 * FRAME_PADDING;
  const lines = text.split('\n');
  const wrappedSize =
    lines.length > 1 ? 0 : Math.min(WRAPPED_FONT_SIZE, getFittingSize(text.split(' '), width));
  const fittingSize = Math.max(getFittingSize(lines, width), wrappedSize);
  const fontSize = Math.floor(
    Math.max(MIN_FONT_SIZE, Math.min(fittingSize, maxFontSize / Math.sqrt(lines.length))),
  );
  return (
    <Text
      role="heading"
      variant="display"
      isCentered
      style={[createFontSize(fontSize), { color: GOLD.light }]}
    >
      {text}
    </Text>
  );
}
