import { useCallback, useEffect, useState } from 'react';
import { askForCamera, isCameraAllowed } from '@/services/camera/permission';
import { useAppInFront } from './useAppInFront';

export function useCameraAccess() {
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>('asking');
  const inFront = useAppInFront();
  const ask = useCallback(() => void askForCamera().then((yes) => setAccess(yes ? 'granted' : 'denied')), []);

  useEffect(ask, [ask]);

  // Back from Settings, only look. Android's own question also sends the app back, so asking here would loop.
  useEffect(() => {
    if (inFront && access === 'denied') void isCameraAllowed().then((yes) => yes && setAccess('granted'));
  }, [inFront, access]);

  return { access, ask };
}
