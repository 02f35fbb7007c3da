import { StackScreen } from '@/components/common/StackScreen';
import { FindingsView } from '@/components/search/FindingsView';
import { LimitsBar } from '@/components/search/LimitsBar';
import { PinTray } from '@/components/search/PinTray';
import { selectPinnedRanks, selectSearchedQuery } from '@/features/search/selectors';
import { useLiveSearch } from '@/hooks/useLiveSearch';
import { useAppSelector } from '@/hooks/useStore';

export function ResultsScreen() {
  const findings = useLiveSearch();
  const query = useAppSelector(selectSearchedQuery);
  const pinnedRanks = useAppSelector(selectPinnedRanks);
  const limited = query.maxRarity !== null || query.excludedPieceIds.length > 0;
  return (
    <StackScreen
      title={findings.stage === 'lookup' ? 'Charm lookup' : 'Results'}
      toolbar={limited && <LimitsBar query={query} />}
      footer={pinnedRanks.length > 0 && <PinTray ranks={pinnedRanks} />}
    >
      <FindingsView findings={findings} query={query} />
    </StackScreen>
  );
}
