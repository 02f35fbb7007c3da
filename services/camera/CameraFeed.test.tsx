import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { held, nativeRef } from '@/testing/nativePictureStandIns';
import { CameraFeed } from './CameraFeed';

const mockTakePicture = jest.fn(async () => nativeRef({}));

jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/testing/nativePictureStandIns').imageManipulatorModule,
);
jest.mock('expo-file-system', () => jest.requireActual('@/testing/nativePictureStandIns').fileSystemModule);
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  },
}));

function mountFeed() {
  const ref = createRef();
  render(<CameraFeed ref={ref} />);
  return { camera: ref.current, view: screen.UNSAFE_getByProps({ animateShutter: false }).props };
}

beforeEach(() => mockTakePicture.mockClear());

test('a picture waits for the camera, is silent, stays in memory and is all released', async () => {
  const { camera, view } = mountFeed();
  const taking = camera.takePicture();
  await Promise.resolve();
  expect(mockTakePicture).not.toHaveBeenCalled();
  view.onCameraReady();
  const shot = await taking;
  expect(mockTakePicture).toHaveBeenCalledWith(
    expect.objectContaining({ pictureRef: true, shutterSound: false }),
  );
  expect([...held]).toEqual([shot.picture]);
  shot.release();
  expect(held.size).toBe(0);
});

test('a camera that could not start, or has been taken down, is not asked for a picture', async () => {
  const broken = mountFeed();
  broken.view.onMountError({ message: 'in use by another app' });
  broken.view.onCameraReady();
  await expect(broken.camera.takePicture()).rejects.toThrow('in use by another app');

  const { camera, view } = mountFeed();
  view.onCameraReady();
  screen.unmount();
  await expect(camera.takePicture()).rejects.toThrow('stopped');
  expect(mockTakePicture).not.toHaveBeenCalled();
});
