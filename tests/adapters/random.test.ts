import { getRandomValues, randomUUID } from 'expo-crypto';

import { random } from '@/lib/adapters/random';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: jest.fn() }));

test.each([
  [[0, 0, 0, 0], 0],
  [[1, 2, 3, 4], 16_909_060],
  [[255, 255, 255, 255], 4_294_967_295],
])('getUint32 reads the bytes %j as %i', (bytes, expectedValue) => {
  getRandomValues.mockImplementation((array) => {
    array.set(bytes);
    return array;
  });
  expect(random.getUint32()).toBe(expectedValue);
});

test('createId returns a UUID from the system', () => {
  randomUUID.mockReturnValue('0b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed');
  expect(random.createId()).toBe('0b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed');
});
