import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../common/ActionButton';

export function EditSkillsButton() {
  const navigation = useNavigation();
  return (
    <ActionButton look="tinted" label="Edit skills" onPress={() => navigation.navigate('SkillPicker')} />
  );
}
