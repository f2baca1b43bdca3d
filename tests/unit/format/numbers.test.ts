import {
  formatCount,
  formatDecimal,
  formatHoleLabel,
  formatHoleName,
  formatHoleTitle,
  formatRank,
  formatScore,
} from '@/lib/format/numbers';

test('formatScore writes negative scores with U+2212', () => {
  expect([864, 0, -360].map(formatScore)).toEqual(['864', '0', '\u2212360']);
});

test('formatDecimal rounds to one decimal', () => {
  expect([40, 17.66, -3.24].map(formatDecimal)).toEqual(['40.0', '17.7', '\u22123.2']);
});

test('formatDecimal gives no sign to a value that rounds to zero', () => {
  expect(formatDecimal(-0.04)).toBe('0.0');
});

test('formatCount uses the singular for 1 only', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'hole'))).toEqual([
    '0 holes',
    '1 hole',
    '2 holes',
  ]);
});

test('formatRank writes ordinals', () => {
  expect([1, 2, 3, 4, 6].map(formatRank)).toEqual(['1st', '2nd', '3rd', '4th', '6th']);
});

test('formatHoleLabel writes P for the playoff hole', () => {
  expect([9, 10].map(formatHoleLabel)).toEqual(['9', 'P']);
});

test('formatHoleName writes lower case', () => {
  expect([9, 10].map(formatHoleName)).toEqual(['hole 9', 'playoff hole']);
});

test('formatHoleTitle writes a capital', () => {
  expect([9, 10].map(formatHoleTitle)).toEqual(['Hole 9', 'Playoff']);
});
