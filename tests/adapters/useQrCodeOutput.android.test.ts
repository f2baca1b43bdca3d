import { renderHook } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { useQrCodeOutput } from '@/lib/adapters/useQrCodeOutput';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderOutput(onCode = jest.fn()) {
  renderHook(() => useQrCodeOutput(onCode));
  const [options] = useBarcodeScannerOutput.mock.lastCall;
  return options;
}

test('scans for QR codes only', () => {
  expect(renderOutput().barcodeFormats).toEqual(['qr-code']);
});

test('passes the same barcodeFormats array on every render', () => {
  expect(renderOutput().barcodeFormats).toBe(renderOutput().barcodeFormats);
});

test('reports the text of each code in a frame', () => {
  const onCode = jest.fn();
  renderOutput(onCode).onBarcodeScanned([{ rawValue: 'first' }, { rawValue: 'second' }]);
  expect(onCode.mock.calls).toEqual([['first'], ['second']]);
});

test('ignores a code without text', () => {
  const onCode = jest.fn();
  renderOutput(onCode).onBarcodeScanned([{ rawValue: undefined }]);
  expect(onCode).not.toHaveBeenCalled();
});

test('logs a warning for a frame that fails to process', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('Image is already closed');
  renderOutput().onError(error);
  expect(warn).toHaveBeenCalledWith('The barcode scanner failed to process a frame', error);
});
