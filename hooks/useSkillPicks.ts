import { useCallback, useState } from 'react';
import type { SkillLevel } from '@/core/game/types';
import { sameSkills, withSkillLevel } from '@/core/sets/queryEdits';
import { queryEdited, selectQuery } from '@/features/search/slice';
import { useBackGuard } from './useBackGuard';
import { useGoBack } from './useGoBack';
import { useAppDispatch, useAppSelector } from './useStore';

/** The picker's choices. They reach the query when confirmed, and are dropped only after a question. */
export function useSkillPicks() {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { skills } = useAppSelector(selectQuery);
  const [picks, setPicks] = useState(skills);
  const [asking, setAsking] = useState(false);
  const changed = !sameSkills(picks, skills);
  const unguarded = useBackGuard(changed, () => (changed ? setAsking(!asking) : goBack()));

  return {
    picks,
    setLevel: useCallback((change: SkillLevel) => setPicks((old) => withSkillLevel(old, change)), []),
    asking,
    resume: () => setAsking(false),
    discard: () => unguarded(goBack),
    confirm() {
      if (changed) dispatch(queryEdited({ skills: picks }));
      unguarded(goBack);
    },
  };
}
