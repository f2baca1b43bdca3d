import {
  formatClock,
  formatDate,
  formatDay,
  formatMonth,
  formatMonthAndYear,
  formatPlayTime,
  formatRelativeDate,
} from '@/lib/format/time';

const NOW = new Date('2027-01-09T00:05').getTime();

test('formatClock shows hours from the first hour on', () => {
  expect([0, 1868, 3599, 3723].map(formatClock)).toEqual(['0:00', '31:08', '59:59', '1:02:03']);
});

test('formatPlayTime rounds down to minutes', () => {
  expect([59, 3179, 3900].map(formatPlayTime)).toEqual(['under 1 min', '52 min', '1 h 5 min']);
});

test('formatDate shows the weekday in the current year', () => {
  expect(formatDate(NOW, NOW)).toBe('Sat, Jan 9');
});

test('formatDate shows the year of another year', () => {
  expect(formatDate(new Date('2026-12-31T23:59').getTime(), NOW)).toBe('Dec 31, 2026');
});

test.each([
  ['2027-01-09T00:00', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-07T23:59', 'Thu, Jan 7'],
  ['2027-01-10T12:00', 'Sun, Jan 10'],
])('formatRelativeDate writes %s as %s', (dateText, expectedText) => {
  expect(formatRelativeDate(new Date(dateText).getTime(), NOW)).toBe(expectedText);
});

test('formatDay abbreviates the month', () => {
  expect(formatDay(NOW)).toBe('Jan 9');
});

test('formatMonth writes the full month', () => {
  expect(formatMonth(NOW)).toBe('January');
});

test('formatMonthAndYear writes the full month and year', () => {
  expect(formatMonthAndYear(NOW)).toBe('January 2027');
});
