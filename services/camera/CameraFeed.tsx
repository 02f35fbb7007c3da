import { CameraView } from 'expo-camera';
import type { ImageRef } from 'expo-image-manipulator';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { renderPicture } from './nativePictures';
import type { Camera, CameraFeedProps } from './types';

/** A preset on iOS. Android takes the nearest size. Full-size photos take seconds each. */
const PICTURE_SIZE = '1920x1080';

export type Picture = ImageRef;

function connectCamera() {
  let view: CameraView | null = null;
  let failure: Error | null = null;
  let onCameraReady!: () => void;
  const started = new Promise<void>((resolve) => (onCameraReady = resolve));

  const camera: Camera<Picture> = {
    async takePicture() {
      await started;
      if (failure) throw failure;
      // With `pictureRef` the picture stays in memory and no cache file is written.
      const taken = await view?.takePictureAsync({ pictureRef: true, shutterSound: false, quality: 0.9 });
      if (!taken) throw new Error('The camera has stopped.');
      try {
        // iOS only tags a picture's orientation. Rendering turns the pixels, so text boxes and crops agree.
        const picture = await renderPicture(taken);
        return { picture, release: () => picture.release() };
      } finally {
        taken.release();
      }
    },
  };
  const viewProps = {
    ref: (mounted: CameraView | null) => void (view = mounted),
    onCameraReady,
    onMountError({ message }: { message: string }) {
      failure = new Error(message);
      onCameraReady();
    },
  };
  return { camera, viewProps };
}

export function CameraFeed({ ref }: CameraFeedProps<Picture>) {
  const [{ camera, viewProps }] = useState(connectCamera);
  useImperativeHandle(ref, () => camera, [camera]);
  // The player's thumbs are on the controller, so the phone would lock in the middle of a scan.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <CameraView
      {...viewProps}
      facing="back"
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
