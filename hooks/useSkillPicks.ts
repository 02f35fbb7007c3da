import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { SkillLevel } from '@/core/game/types';
import { sameSkills, withSkillLevel } from '@/core/sets/queryEdits';
import { queryEdited, selectQuery } from '@/features/search/slice';
import { useAppDispatch, useAppSelector } from './useStore';

/** The picker's choices. They reach the query when confirmed, and are dropped only after a question. */
export function useSkillPicks() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { skills } = useAppSelector(selectQuery);
  const [picks, setPicks] = useState(skills);
  const [step, setStep] = useState<'picking' | 'asking' | 'leaving'>('picking');
  const changed = !sameSkills(picks, skills);

  usePreventRemove(changed && step !== 'leaving', () => setStep('asking'));
  // In an effect, because the guard above lifts only with the next render.
  useEffect(() => {
    if (step === 'leaving') navigation.goBack();
  }, [step, navigation]);

  return {
    picks,
    setLevel: useCallback((change: SkillLevel) => setPicks((old) => withSkillLevel(old, change)), []),
    asking: step === 'asking',
    resume: () => setStep('picking'),
    discard: () => setStep('leaving'),
    confirm() {
      if (changed) dispatch(queryEdited({ skills: picks }));
      setStep('leaving');
    },
  };
}
