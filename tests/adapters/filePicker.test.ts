import { File } from 'expo-file-system';

import { filePicker } from '@/lib/adapters/filePicker';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

function selectFile() {
  const file = { size: 13, text: jest.fn().mockResolvedValue('{"version":1}') };
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: file });
  return file;
}

test('pickFile resolves to null when the user cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  await expect(filePicker.pickFile()).resolves.toBeNull();
});

test('pickFile reports the size without reading the file', async () => {
  const file = selectFile();
  await expect(filePicker.pickFile()).resolves.toMatchObject({ byteCount: 13 });
  expect(file.text).not.toHaveBeenCalled();
});

test('readText resolves to the content of the picked file', async () => {
  selectFile();
  const pickedFile = await filePicker.pickFile();
  await expect(pickedFile.readText()).resolves.toBe('{"version":1}');
});
