import type { Suggestion } from '@/core/solver/types';
import { selectSearchedQuery } from '@/features/search/selectors';
import { useAppSelector } from '@/hooks/useStore';
import { useSuggestionPreview } from '@/hooks/useSuggestionPreview';
import { Callout } from '../common/Callout';
import { Words } from '../common/Words';
import { SetDetails } from '../sets/SetDetails';

export function SuggestionPreview({ suggestion }: { suggestion: Suggestion }) {
  const query = useAppSelector(selectSearchedQuery);
  const preview = useSuggestionPreview(suggestion);
  if (preview.stage === 'failed') return <Callout tone="danger" message={preview.message} />;
  if (preview.stage !== 'sets') return <Words color="inkMuted">Finding the best set…</Words>;
  const [best] = preview.sets;
  return (
    <>
      {!preview.complete && (
        <Callout message="The search stopped after 10 s, before it was sure of the best set." />
      )}
      {best && <SetDetails set={best} query={query} />}
    </>
  );
}
