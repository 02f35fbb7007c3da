import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectCharms } from '@/features/charms/slice';
import { selectFindings } from '@/features/search/selectors';
import { isWorking, runCancelled, selectQuery } from '@/features/search/slice';
import { runSearch } from '@/features/search/thunks';
import { useNaturalBreak } from './useNaturalBreak';
import { useAppDispatch, useAppSelector } from './useStore';

/** The Back button and Android's back key send the first, and the iOS swipe the second. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Keeps findings in step with the query and the charms for as long as the screen is open. */
export function useLiveSearch() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const naturalBreak = useNaturalBreak();
  const query = useAppSelector(selectQuery);
  const charms = useAppSelector(selectCharms);
  const findings = useAppSelector(selectFindings);
  const finished = !isWorking(findings) && findings.stage !== 'failed';

  useEffect(() => {
    dispatch(runSearch());
    return () => void dispatch(runCancelled());
  }, [dispatch, query, charms]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (finished && BACK_ACTIONS.includes(data.action.type)) naturalBreak();
      }),
    [navigation, finished, naturalBreak],
  );

  return findings;
}
