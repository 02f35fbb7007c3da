import { memo } from 'react';
import type { SearchQuery } from '@/core/sets/query';
import type { Findings } from '@/features/search/slice';
import { lowerBlocker } from '@/features/search/thunks';
import { useSingleTap } from '@/hooks/useSingleTap';
import { LookupPanel } from './LookupPanel';
import { NothingToList } from './NothingToList';
import { ResultList } from './ResultList';
import { SearchProgress } from './SearchProgress';

export const FindingsView = memo(function FindingsView({
  findings,
  query,
}: {
  findings: Findings;
  query: SearchQuery;
}) {
  // Held here because each tap replaces the list of blockers with a new one.
  const lower = useSingleTap(lowerBlocker);
  switch (findings.stage) {
    case 'searching':
    case 'lookingUp':
      return <SearchProgress {...findings} />;
    case 'failed':
      return <NothingToList icon="alert-circle-outline" message={findings.message} />;
    case 'lookup':
      return <LookupPanel lookup={findings.lookup} onLower={lower} />;
    case 'sets':
      return findings.sets.length > 0 ? (
        <ResultList sets={findings.sets} complete={findings.complete} query={query} />
      ) : (
        <NothingToList
          icon="timer-outline"
          message="The search stopped after 10 s"
          detail="It had found no set yet, though one may exist. Try fewer skills."
        />
      );
  }
});
