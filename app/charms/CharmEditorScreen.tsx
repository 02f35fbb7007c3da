import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { CharmForm } from '@/components/charms/CharmForm';
import type { CharmSpec } from '@/core/charms/traits';
import { selectCharm } from '@/features/charms/slice';
import { editCharm, registerCharms } from '@/features/charms/thunks';
import type { StackRoutes } from '@/hooks/routes';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

export function CharmEditorScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'CharmEditor'>) {
  const charmId = route.params?.charmId;
  const edited = useAppSelector((state) => selectCharm(state, charmId));
  const dispatch = useAppDispatch();

  // The screen still takes taps while it slides away, so each action first checks that it is the current one.
  const close = () => navigation.isFocused() && navigation.goBack();
  function save(charm: CharmSpec) {
    if (!navigation.isFocused()) return;
    if (dispatch(charmId ? editCharm(charmId, charm) : registerCharms([charm], 'manual'))) close();
  }

  return (
    <CharmForm title={charmId ? 'Edit charm' : 'Add charm'} initial={edited} onSave={save} onCancel={close} />
  );
}
