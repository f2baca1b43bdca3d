import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from '@/lib/adapters/clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('getText resolves to the text on the system clipboard', async () => {
  getStringAsync.mockResolvedValue('lownine://import#abc');
  await expect(clipboard.getText()).resolves.toBe('lownine://import#abc');
});

test('setText writes to the system clipboard', async () => {
  await clipboard.setText('lownine://import#abc');
  expect(setStringAsync).toHaveBeenCalledWith('lownine://import#abc');
});
