import { selectSight } from '@/features/scan/slice';
import { useFrameLoop } from '@/hooks/useFrameLoop';
import { useAppSelector } from '@/hooks/useStore';
import { CameraFeed } from '@/services/camera/CameraFeed';
import type { ScanFault } from '@/services/recognition/watchCamera';
import { GuideFrame } from './GuideFrame';

export function LiveCamera({ onFault }: { onFault: (fault: ScanFault) => void }) {
  const { cameraRef, started } = useFrameLoop(onFault);
  const sight = useAppSelector(selectSight);
  return (
    <>
      <CameraFeed ref={cameraRef} />
      <GuideFrame sight={started ? sight : 'starting'} />
    </>
  );
}
