import { StyleSheet, View } from 'react-native';
import { FREE_SET_LIMIT } from '@/core/entitlement/rules';
import { selectAdsHidden } from '@/features/entitlement/slice';
import { selectSavedSets } from '@/features/savedSets/slice';
import { useAppSelector } from '@/hooks/useStore';
import { space } from '@/theme/tokens';
import { Pill } from '../common/Pill';

export function SetCounter() {
  const adsHidden = useAppSelector(selectAdsHidden);
  const count = useAppSelector((state) => selectSavedSets(state).length);
  if (adsHidden) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={`${count} of ${FREE_SET_LIMIT} free sets saved`}
      style={styles.counter}
    >
      <Pill label={`${count} / ${FREE_SET_LIMIT}`} tone={count < FREE_SET_LIMIT ? 'neutral' : 'caution'} />
    </View>
  );
}

const styles = StyleSheet.create({ counter: { marginRight: space.sm } });
