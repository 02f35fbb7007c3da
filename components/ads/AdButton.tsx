import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

export function AdButton() {
  const navigation = useNavigation();
  return (
    <Touchable aria-label="AD: hide ads" onPress={() => navigation.navigate('HideAds')} style={styles.button}>
      <Pill label="AD" tone="caution" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
