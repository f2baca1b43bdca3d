import { clock } from '@/lib/adapters/clock';

test('getTime returns the system time in epoch milliseconds', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(clock.getTime()).toBe(1_800_000_000_000);
});
