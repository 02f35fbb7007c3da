import { StyleSheet, View } from 'react-native';
import { CharmForm } from '@/components/charms/CharmForm';
import { ActionButton } from '@/components/common/ActionButton';
import { StackScreen } from '@/components/common/StackScreen';
import { LanguageChoice } from '@/components/scan/LanguageChoice';
import { Scanner } from '@/components/scan/Scanner';
import { ScanQuestions } from '@/components/scan/ScanQuestions';
import { knownPart } from '@/core/scan/candidates/candidate';
import { useScanFlow } from '@/hooks/useScanFlow';

export function ScanScreen() {
  const flow = useScanFlow();
  const { step, review } = flow;
  const ticked = review.fresh.length + review.repeats.length;
  const register = (
    <ActionButton
      size="large"
      label={ticked > 0 ? `Register selected (${ticked})` : 'Register selected'}
      disabled={ticked === 0}
      busy={step.name === 'registering'}
      onPress={flow.register}
    />
  );
  return (
    <>
      <View style={step.name === 'editing' ? styles.hidden : styles.fill}>
        <StackScreen title="Scan" trailing={<LanguageChoice />} footer={register}>
          <Scanner
            rows={review.rows}
            paused={step.name !== 'scanning'}
            onEdit={flow.edit}
            onAddManually={flow.addManually}
          />
        </StackScreen>
      </View>
      {step.name === 'editing' && (
        <CharmForm
          title="Edit charm"
          saveLabel="Done"
          initial={knownPart(step.candidate)}
          onSave={(charm) => flow.saveEdit(step.candidate, charm)}
          onCancel={flow.resume}
        />
      )}
      <ScanQuestions flow={flow} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
