import { Text } from '@/components/ui/Text';
import { sumValues } from '@/lib/rules/collections';
import { GOLD } from '@/lib/theme/colors';
import { createFontSize } from '@/lib/theme/typography';
import { useLayout } from '@/lib/theme/useLayout';

import { FRAME_PADDING } from './GoldFrame';

const MIN_FONT_SIZE = 19;
/** The height that a headline of several lines should fill. */
const TARGET_HEIGHT = 52;

/** The approximate advance of `character` in Fraunces Bold, in ems. */
function estimateCharacterWidth(character: string): number {
  if (/[MWmw\u{2E80}-\u{1FAFF}]/u.test(character)) return 1.05;
  return character === character.toLowerCase() ? 0.58 : 0.78;
}

function estimateTextWidth(text: string): number {
  return sumValues(Array.from(text, estimateCharacterWidth));
}

/** The name on a `GoldFrame`, as large as it can be without breaking inside a word. */
export function Headline({ text, maxFontSize }: { text: string; maxFontSize: number }) {
  const width = useLayout().contentWidth - 2 * FRAME_PADDING;
  const wordLimit = width / Math.max(...text.split(' ').map(estimateTextWidth));
  const areaLimit = Math.sqrt((width * TARGET_HEIGHT) / estimateTextWidth(text));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(Math.min(maxFontSize, wordLimit, areaLimit)));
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
