import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const TIP_MS = 4000;

/** True for a few seconds after an interstitial closes. */
export function useAdTip(): boolean {
  const { ads } = useServices();
  const [shown, setShown] = useState(false);
  useEffect(() => ads.onClosed(() => setShown(true)), [ads]);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(false), TIP_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown;
}
