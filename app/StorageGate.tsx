import { useEffect, type ReactNode } from 'react';
import { ReadFaultsPage } from '@/components/storage/ReadFaultsPage';
import { loadStorage } from '@/features/storage/loading';
import { faultsAccepted, selectHasEntered, selectHasReadFault } from '@/features/storage/slice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

/** Holds the app back until what is stored is restored, or the player chooses to go on without it. */
export function StorageGate({ children }: { children: ReactNode }) {
  const hasEntered = useAppSelector(selectHasEntered);
  const hasFault = useAppSelector(selectHasReadFault);
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadStorage()), [dispatch]);

  if (hasEntered) return children;
  return hasFault && <ReadFaultsPage onContinue={() => dispatch(faultsAccepted())} />;
}
