import { findNameError, normalizeName } from '@/lib/rules/playerName';

test.each([
  ['a zero-width space', '\u200B'],
  ['a Hangul filler', '\u3164'],
  ['a joiner between spaces', ' \u200D '],
])('a name of only %s is empty', (_description, name) => {
  expect(findNameError(name, [])).toBe('name_empty');
});

test('an invisible character does not make a name unique', () => {
  expect(findNameError('Ann\u2060', ['Ann'])).toBe('name_duplicate');
});

test('normalizeName removes a direction override', () => {
  expect(normalizeName('Ben\u202E')).toBe('Ben');
});

test('normalizeName keeps the joiner inside an emoji', () => {
  expect(normalizeName('👩\u200D🌾')).toBe('👩\u200D🌾');
});
