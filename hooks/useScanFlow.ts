import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { CharmSpec } from '@/core/charms/traits';
import type { Candidate } from '@/core/scan/candidates/candidate';
import { selectReview } from '@/features/scan/selectors';
import { candidateEdited, scanEnded } from '@/features/scan/slice';
import { registerTicked } from '@/features/scan/thunks';
import { warnBeforeUnload } from '@/services/unloadWarning';
import { useNaturalBreak } from './useNaturalBreak';
import { useAppDispatch, useAppSelector } from './useStore';

const TIME_TO_DRAW_MS = 32;

/** What the player is doing. The camera runs only while that is scanning. */
type Step =
  | { name: 'scanning' | 'askingUnfinished' | 'askingRepeats' | 'registered' }
  | { name: 'registering'; which: 'all' | 'fresh' }
  | { name: 'editing'; candidate: Candidate }
  | { name: 'askingLeave'; action: NavigationAction };

/** The ways on from the list: editing a row, registering, and leaving. */
export function useScanFlow() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const takeBreak = useNaturalBreak();
  const review = useAppSelector(selectReview);
  const [step, setStep] = useState<Step>({ name: 'scanning' });
  const hasRows = review.rows.length > 0;

  const resume = () => setStep({ name: 'scanning' });
  const edit = useCallback((candidate: Candidate) => setStep({ name: 'editing', candidate }), []);

  usePreventRemove(hasRows, ({ data }) => {
    // The editor answers Back itself.
    if (step.name !== 'editing') setStep({ name: 'askingLeave', action: data.action });
  });
  useEffect(() => (hasRows ? warnBeforeUnload() : undefined), [hasRows]);
  useEffect(() => () => void dispatch(scanEnded()), [dispatch]);

  // In an effect, because the screen may be left only once it has rendered with no rows.
  useEffect(() => {
    if (step.name !== 'registered') return;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Charms' }));
    takeBreak();
  }, [step.name, navigation, takeBreak]);

  // Saving into thousands of charms takes a moment, so the button shows that it is busy first.
  useEffect(() => {
    if (step.name !== 'registering') return;
    const save = () => setStep({ name: dispatch(registerTicked(step.which)) ? 'registered' : 'scanning' });
    const timer = setTimeout(save, TIME_TO_DRAW_MS);
    return () => clearTimeout(timer);
  }, [step, dispatch]);

  const finish = (which: 'all' | 'fresh') => setStep({ name: 'registering', which });
  const checkRepeats = () => (review.repeats.length > 0 ? setStep({ name: 'askingRepeats' }) : finish('all'));

  // The screen still takes taps as it slides away.
  const go = (action: NavigationAction) => navigation.isFocused() && navigation.dispatch(action);

  return {
    review,
    step,
    resume,
    edit,
    saveEdit({ id }: Candidate, charm: CharmSpec) {
      dispatch(candidateEdited({ id, charm }));
      resume();
    },
    finish,
    checkRepeats,
    register: () => (review.unfinished > 0 ? setStep({ name: 'askingUnfinished' }) : checkRepeats()),
    leave: () => step.name === 'askingLeave' && go(step.action),
    // With no rows to come back to, saving in the editor leads straight to Charms.
    addManually: () => go(StackActions[hasRows ? 'push' : 'replace']('CharmEditor')),
  };
}

export type ScanFlow = ReturnType<typeof useScanFlow>;
