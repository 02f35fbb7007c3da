import { StyleSheet } from 'react-native';
import { useOpenHideAds } from '@/hooks/useOpenHideAds';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

export function AdButton() {
  const openHideAds = useOpenHideAds();
  return (
    <Touchable aria-label="AD: hide ads" onPress={openHideAds} style={styles.button}>
      <Pill label="AD" tone="caution" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
