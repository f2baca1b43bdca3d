import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { scanner } from '@/lib/adapters/scanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn() },
  useObjectOutput: () => 'qr-code-output',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: () => 'qr-code-output',
}));

function renderCameraView(props) {
  render(<scanner.CameraView isActive onCode={jest.fn()} onUnavailable={jest.fn()} {...props} />);
  const [cameraProps] = Camera.mock.lastCall;
  return cameraProps;
}

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('getPermission maps the status %s to %s', (status, expectedPermission) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(scanner.getPermission()).toBe(expectedPermission);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('requestPermission maps the result %s to %s', async (isGranted, expectedPermission) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
  await expect(scanner.requestPermission()).resolves.toBe(expectedPermission);
});

test('openSystemSettings opens the system settings of the app', async () => {
  await scanner.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('CameraView connects the back camera to the QR code output', () => {
  expect(renderCameraView()).toMatchObject({ device: 'back', outputs: ['qr-code-output'] });
});

test.each([true, false])('CameraView passes isActive %s to the camera', (isActive) => {
  expect(renderCameraView({ isActive }).isActive).toBe(isActive);
});

test('CameraView reports a session error as unavailable', () => {
  const onUnavailable = jest.fn();
  renderCameraView({ onUnavailable }).onError(new Error('No back camera'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
