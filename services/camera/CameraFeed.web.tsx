// expo-camera's own web view mirrors a webcam, which makes text unreadable, and cannot ask for more than 640 px.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { Pixels } from '@/core/scan/types';
import type { CameraFeedProps } from './types';

/** Enough for a panel in the guide frame. Larger pictures only take longer to read. */
const LONGEST_SIDE = 1280;

// `resizeMode` stops the browser from cropping the picture to the size asked for.
const WANTED = { facingMode: 'environment', width: 1920, height: 1080, resizeMode: 'none' };

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function play(video: HTMLVideoElement, stopped: AbortSignal): Promise<HTMLVideoElement> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: WANTED });
  const stop = () => stream.getTracks().forEach((track) => track.stop());
  if (stopped.aborted) stop();
  stopped.throwIfAborted();
  stopped.addEventListener('abort', stop);
  video.srcObject = stream;
  await video.play();
  return video;
}

function grabPixels(video: HTMLVideoElement): Pixels {
  // An unplugged camera leaves its last picture showing.
  if (!(video.srcObject as MediaStream).active) throw new Error('The camera has stopped.');
  const scale = Math.min(1, LONGEST_SIDE / Math.max(video.videoWidth, video.videoHeight));
  const [width, height] = [Math.round(video.videoWidth * scale), Math.round(video.videoHeight * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.drawImage(video, 0, 0, width, height);
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}

export function CameraFeed({ ref }: CameraFeedProps<Pixels>) {
  const video = useRef<HTMLVideoElement>(null);
  const playing = useRef<Promise<HTMLVideoElement | null>>(null);

  useLayoutEffect(() => {
    const stopper = new AbortController();
    // A failure to start is reported by `takePicture`.
    playing.current = video.current && play(video.current, stopper.signal).catch(() => null);
    return () => stopper.abort();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      async takePicture() {
        const started = await playing.current;
        if (!started) throw new Error('The camera could not start.');
        return { picture: grabPixels(started), release: () => undefined };
      },
    }),
    [],
  );

  return <video ref={video} aria-hidden muted playsInline style={FILL} />;
}
