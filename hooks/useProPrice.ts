import { useEffect, useState } from 'react';
import { selectStoreTask } from '@/features/entitlement/slice';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** Undefined while it loads, and null if the store is out of reach. Each Buy or Restore asks again. */
export function useProPrice(): string | null | undefined {
  const { billing } = useServices();
  const storeTask = useAppSelector(selectStoreTask);
  const [price, setPrice] = useState<string | null>();
  useEffect(() => {
    void billing.getPrice().then((latest) => setPrice((known) => latest ?? known ?? null));
  }, [billing, storeTask]);
  return price;
}
