import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "31:08" or "1:02:03". */
export function formatClock(totalSeconds: number): string {
  const hours = secondsToHours(totalSeconds);
  const minutes = secondsToMinutes(totalSeconds) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "52 min" or "1 h 5 min". */
export function formatPlayTime(totalSeconds: number): string {
  const hours = secondsToHours(totalSeconds);
  const minutes = secondsToMinutes(totalSeconds) % 60;
  if (hours > 0) return `${hours} h ${minutes} min`;
  return minutes > 0 ? `${minutes} min` : 'under 1 min';
}

/** "Sat, Jan 9", or "Jan 9, 2026" in another year. */
export function formatDate(timestamp: number, now: number): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** "Jan 9". */
export function formatDay(timestamp: number): string {
  return format(timestamp, 'MMM d');
}

/** "Today", "Yesterday" or the date. */
export function formatRelativeDate(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  return ['Today', 'Yesterday'][dayCount] ?? formatDate(timestamp, now);
}

/** "January". */
export function formatMonth(timestamp: number): string {
  return format(timestamp, 'MMMM');
}

/** "January 2027". */
export function formatMonthAndYear(timestamp: number): string {
  return format(timestamp, 'MMMM yyyy');
}
