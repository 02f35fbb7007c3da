import type { ScanFlow } from '@/hooks/useScanFlow';
import { ActionButton } from '../common/ActionButton';
import { Prompt } from '../common/Prompt';
import { Words } from '../common/Words';

const countCharms = (count: number) => (count === 1 ? '1 charm' : `${count} charms`);

/** The question that the flow's step asks, if it asks one. */
export function ScanQuestions({ flow }: { flow: ScanFlow }) {
  const { rows, fresh, repeats, unfinished } = flow.review;
  switch (flow.step.name) {
    case 'askingLeave':
      return (
        <Prompt
          destructive
          title="Leave without registering?"
          confirmLabel="Leave"
          cancelLabel="Keep scanning"
          onConfirm={flow.leave}
          onCancel={flow.resume}
        >
          <Words>You would lose the {countCharms(rows.length)} that you scanned.</Words>
        </Prompt>
      );
    case 'askingUnfinished':
      return (
        <Prompt
          title={`Leave out ${countCharms(unfinished)}?`}
          confirmLabel="Register the rest"
          cancelLabel="Go back"
          onConfirm={flow.checkRepeats}
          onCancel={flow.resume}
        >
          <Words>Rows that still need your answer are not registered, and are not kept.</Words>
        </Prompt>
      );
    case 'askingRepeats':
      return (
        <Prompt
          title="Already registered — add again?"
          confirmLabel="Add again"
          onConfirm={() => flow.finish('all')}
          onCancel={flow.resume}
        >
          <Words>You already have {countCharms(repeats.length)} from this selection.</Words>
          {fresh.length > 0 && (
            <ActionButton
              look="tinted"
              label={`Add only the new (${fresh.length})`}
              onPress={() => flow.finish('fresh')}
            />
          )}
        </Prompt>
      );
    default:
      return null;
  }
}
