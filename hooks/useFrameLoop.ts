import { useEffect, useRef, useState } from 'react';
import { scanFrames } from '@/features/scan/thunks';
import type { Picture } from '@/services/camera/CameraFeed';
import type { Camera } from '@/services/camera/types';
import { recognizer } from '@/services/recognition/recognizer';
import type { ScanFault } from '@/services/recognition/watchCamera';
import { useAppDispatch } from './useStore';

/** Scans for as long as its component is mounted. Give `cameraRef` to a `CameraFeed` in that component. */
export function useFrameLoop(onFault: (fault: ScanFault) => void) {
  const dispatch = useAppDispatch();
  const cameraRef = useRef<Camera<Picture>>(null);
  const [started, setStarted] = useState(false);

  useEffect(() => {
    const camera = cameraRef.current;
    if (!camera) return;
    const stopper = new AbortController();
    void dispatch(scanFrames({ camera, recognizer, signal: stopper.signal }, () => setStarted(true))).then(
      (fault) => fault && onFault(fault),
    );
    return () => stopper.abort();
  }, [dispatch, onFault]);

  return { cameraRef, started };
}
