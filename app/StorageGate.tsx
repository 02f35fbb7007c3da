import { useEffect, type ReactNode } from 'react';
import { ReadFaultsPage } from '@/components/storage/ReadFaultsPage';
import { adoptOutsideWrite, loadStorage } from '@/features/storage/loading';
import { faultsAccepted, selectHasEntered, selectHasReadFault } from '@/features/storage/slice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { watchOutsideWrites } from '@/services/storage/outsideWrites';

/** Holds the app back until what is stored is restored, or the player chooses to go on without it. */
export function StorageGate({ children }: { children: ReactNode }) {
  const hasEntered = useAppSelector(selectHasEntered);
  const hasFault = useAppSelector(selectHasReadFault);
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(loadStorage());
    return watchOutsideWrites((key, text) => dispatch(adoptOutsideWrite(key, text)));
  }, [dispatch]);

  if (hasEntered) return children;
  return hasFault && <ReadFaultsPage onContinue={() => dispatch(faultsAccepted())} />;
}
