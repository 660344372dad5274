import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';

import haptics from '../../../src/device/haptics';
import scanner from '../../../src/device/scanner';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

afterEach(() => jest.clearAllMocks());

// The library's own CameraView runs here, so `screen.root` is the view that native code would get.
describe('the camera', () => {
  const codeReadFrom = (barcode) => {
    const onCode = jest.fn();
    render(<scanner.Camera onCode={onCode} />);
    fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', ...barcode } });
    return onCode.mock.lastCall[0];
  };

  test('looks for QR codes alone', () => {
    render(<scanner.Camera />);

    expect(screen.root).toHaveProp('barcodeScannerEnabled', true);
    expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
  });

  test("gives Android's raw text, and not the text tidied for display", () => {
    expect(codeReadFrom({ raw: 'M1:A  B', data: 'A B' })).toBe('M1:A  B');
  });

  test("gives iOS's only text", () => {
    expect(codeReadFrom({ data: 'M1:A  B' })).toBe('M1:A  B');
  });

  test('lights the torch', () => {
    render(<scanner.Camera isTorchOn />);

    expect(screen.root).toHaveProp('enableTorch', true);
  });

  test('keeps the screen awake', () => {
    render(<scanner.Camera />);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('reports that it could not start', () => {
    const onError = jest.fn();
    render(<scanner.Camera onError={onError} />);

    fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'In use by another app' } });

    expect(onError).toHaveBeenCalled();
  });

  test.each([
    ['getPermission', 'getCameraPermissionsAsync'],
    ['requestPermission', 'requestCameraPermissionsAsync'],
  ])('answers %s from %s', async (call, libraryCall) => {
    const denied = { granted: false, canAskAgain: false };
    jest.spyOn(Camera, libraryCall).mockResolvedValueOnce(denied);

    expect(await scanner[call]()).toEqual(denied);
  });
});

describe("a scan's vibration", () => {
  test('is a haptic on accepting, except on iOS, whose camera silences those', () => {
    haptics.accept();

    expect(
      Platform.select({ android: notificationAsync, ios: Vibration.vibrate })
    ).toHaveBeenCalled();
  });

  test('is a long buzz on refusing', () => {
    haptics.refuse();

    expect(Vibration.vibrate).toHaveBeenCalledWith([0, 300, 150, 300]);
  });
});
