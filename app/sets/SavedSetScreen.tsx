import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Panel } from '@/components/common/Panel';
import { Prompt } from '@/components/common/Prompt';
import { Row } from '@/components/common/Row';
import { ScrollBody } from '@/components/common/ScrollBody';
import { StackScreen } from '@/components/common/StackScreen';
import { Words } from '@/components/common/Words';
import { dayLabel } from '@/components/dayLabel';
import { CharmStandingPill } from '@/components/savedSets/CharmStandingPill';
import { RenamePrompt } from '@/components/savedSets/RenamePrompt';
import { SetDetails } from '@/components/sets/SetDetails';
import { selectSavedSet } from '@/features/savedSets/slice';
import { deleteSet, renameSet } from '@/features/savedSets/thunks';
import type { StackRoutes } from '@/hooks/routes';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

export function SavedSetScreen({ route }: NativeStackScreenProps<StackRoutes, 'SavedSet'>) {
  const { setId } = route.params;
  const set = useAppSelector((state) => selectSavedSet(state, setId));
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [question, setQuestion] = useState<'rename' | 'delete' | null>(null);
  if (!set) return <StackScreen title="Saved set">{null}</StackScreen>;

  const dismiss = () => setQuestion(null);
  function rename(name: string) {
    dismiss();
    dispatch(renameSet(setId, name));
  }
  function remove() {
    goBack();
    dispatch(deleteSet(setId));
  }

  const footer = (
    <Row wrap>
      <ActionButton
        look="danger"
        icon="trash-outline"
        label="Delete"
        onPress={() => setQuestion('delete')}
        style={styles.action}
      />
      <ActionButton
        icon="pencil-outline"
        label="Rename"
        onPress={() => setQuestion('rename')}
        style={styles.action}
      />
    </Row>
  );
  return (
    <StackScreen title="Saved set" footer={footer}>
      <ScrollBody>
        <Panel>
          <Words role="heading" variant="heading">
            {set.name}
          </Words>
          <Words color="inkMuted">Saved {dayLabel(set.createdAt)}</Words>
          <CharmStandingPill charm={set.charm} />
        </Panel>
        <Panel>
          <SetDetails set={set} query={set.query} />
        </Panel>
      </ScrollBody>
      {question === 'rename' && <RenamePrompt name={set.name} onRename={rename} onCancel={dismiss} />}
      {question === 'delete' && (
        <Prompt
          destructive
          title="Delete this set?"
          confirmLabel="Delete set"
          onConfirm={remove}
          onCancel={dismiss}
        >
          <Words>“{set.name}” cannot be brought back.</Words>
        </Prompt>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: 136 } });
