import { forceLeftToRight } from '@/lib/format/textDirection';

test('forceLeftToRight marks an English sentence that contains a right-to-left name', () => {
  expect(forceLeftToRight('שרה leads by 7')).toBe('\u200Eשרה leads by 7');
});

test.each(['Ann leads by 7', 'שרה'])('forceLeftToRight leaves "%s" unchanged', (text) => {
  expect(forceLeftToRight(text)).toBe(text);
});
