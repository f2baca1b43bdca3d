import { renderHook } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';

import { useQrCodeOutput } from '@/lib/adapters/useQrCodeOutput';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));

function renderOutput(onCode = jest.fn()) {
  renderHook(() => useQrCodeOutput(onCode));
  const [options] = useObjectOutput.mock.lastCall;
  return options;
}

test('scans for QR codes only', () => {
  expect(renderOutput().types).toEqual(['qr']);
});

test('passes the same types array on every render', () => {
  expect(renderOutput().types).toBe(renderOutput().types);
});

test('reports the text of each code in a frame', () => {
  const onCode = jest.fn();
  renderOutput(onCode).onObjectsScanned([{ value: 'first' }, { value: 'second' }]);
  expect(onCode.mock.calls).toEqual([['first'], ['second']]);
});

test('ignores a code without text', () => {
  const onCode = jest.fn();
  renderOutput(onCode).onObjectsScanned([{ value: undefined }]);
  expect(onCode).not.toHaveBeenCalled();
});
