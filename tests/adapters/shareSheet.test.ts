import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareSheet } from '@/lib/adapters/shareSheet';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const writeFile = jest.fn();

beforeEach(() => {
  writeFile.mockReset();
  shareAsync.mockReset();
  File.mockImplementation((directory, name) => ({ uri: `${directory}/${name}`, write: writeFile }));
});

describe('shareText', () => {
  test('passes the text as the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await shareSheet.shareText('lownine://import#abc');
    expect(share).toHaveBeenCalledWith({ message: 'lownine://import#abc' });
  });

  test('resolves when the user dismisses the sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await expect(shareSheet.shareText('lownine://import#abc')).resolves.toBeUndefined();
  });
});

describe('shareViewImage', () => {
  const view = { nativeTag: 7 };

  test('captures the view as a PNG file', async () => {
    await shareSheet.shareViewImage(view);
    expect(captureRef).toHaveBeenCalledWith(
      { current: view },
      { format: 'png', result: 'tmpfile' },
    );
  });

  test('shares the captured file', async () => {
    captureRef.mockResolvedValue('file:///cache/capture.png');
    await shareSheet.shareViewImage(view);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/capture.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });
});

describe('shareJsonFile', () => {
  test('writes the text to the file', async () => {
    await shareSheet.shareJsonFile('backup.json', '{"version":1}');
    expect(writeFile).toHaveBeenCalledWith('{"version":1}');
  });

  test('shares a cache file named fileName', async () => {
    await shareSheet.shareJsonFile('backup.json', '{}');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('rejects without opening the sheet when the write fails', async () => {
    writeFile.mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await expect(shareSheet.shareJsonFile('backup.json', '{}')).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
