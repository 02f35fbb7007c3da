import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { CharmForm } from '@/components/charms/CharmForm';
import type { CharmSpec } from '@/core/charms/traits';
import { selectCharm } from '@/features/charms/slice';
import { editCharm, registerCharms } from '@/features/charms/thunks';
import type { StackRoutes } from '@/hooks/routes';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

export function CharmEditorScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'CharmEditor'>) {
  const charmId = route.params?.charmId;
  const edited = useAppSelector((state) => selectCharm(state, charmId));
  const dispatch = useAppDispatch();
  const close = useGoBack();

  function save(charm: CharmSpec) {
    // The screen still takes taps while it slides away.
    if (!navigation.isFocused()) return;
    if (dispatch(charmId ? editCharm(charmId, charm) : registerCharms([charm], 'manual'))) close();
  }

  return (
    <CharmForm title={charmId ? 'Edit charm' : 'Add charm'} initial={edited} onSave={save} onCancel={close} />
  );
}
