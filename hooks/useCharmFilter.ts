import { useDeferredValue, useMemo, useState } from 'react';
import { filterCharms, NO_FILTER } from '@/core/charms/filter';
import { wilds } from '@/core/game/wilds';
import { selectCharms } from '@/features/charms/slice';
import { useAppSelector } from './useStore';

export function useCharmFilter() {
  const charms = useAppSelector(selectCharms);
  const [filter, setFilter] = useState(NO_FILTER);
  // The field and the chips answer at once, and the list follows.
  const applied = useDeferredValue(filter);
  const shown = useMemo(() => filterCharms(wilds, charms, applied), [charms, applied]);
  const isNarrowed = shown !== charms;
  return { charms, shown, filter, setFilter, clear: isNarrowed ? () => setFilter(NO_FILTER) : undefined };
}
