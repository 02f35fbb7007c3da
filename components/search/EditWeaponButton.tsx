import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../common/ActionButton';

export function EditWeaponButton() {
  const navigation = useNavigation();
  return (
    <ActionButton look="tinted" label="Edit weapon" onPress={() => navigation.navigate('WeaponSetup')} />
  );
}
