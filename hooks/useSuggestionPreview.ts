import { useEffect, useState } from 'react';
import type { Suggestion } from '@/core/solver/types';
import { JUST_STARTED, type Findings } from '@/features/search/slice';
import { previewSuggestion } from '@/features/search/thunks';
import { useAppDispatch } from './useStore';

export function useSuggestionPreview(suggestion: Suggestion): Findings {
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState<{ of: Suggestion; findings: Findings }>();
  useEffect(() => {
    const signal = { aborted: false };
    dispatch(previewSuggestion(suggestion, signal)).then((findings) => {
      if (!signal.aborted) setPreview({ of: suggestion, findings });
    });
    return () => {
      signal.aborted = true;
    };
  }, [dispatch, suggestion]);
  return preview?.of === suggestion ? preview.findings : JUST_STARTED;
}
