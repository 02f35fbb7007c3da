import { useDeferredValue, useState } from 'react';
import { ActionButton } from '@/components/common/ActionButton';
import { Prompt } from '@/components/common/Prompt';
import { SearchField } from '@/components/common/SearchField';
import { StackScreen } from '@/components/common/StackScreen';
import { Words } from '@/components/common/Words';
import { PickerList } from '@/components/search/PickerList';
import { useSkillPicks } from '@/hooks/useSkillPicks';

export function SkillPickerScreen() {
  const { picks, setLevel, asking, resume, discard, confirm } = useSkillPicks();
  const [typed, setTyped] = useState('');
  // The screen opens and shows each letter at once, and the list follows as soon as it can.
  const listedText = useDeferredValue<string | null>(typed, null);
  return (
    <StackScreen
      title={picks.length > 0 ? `Skills · ${picks.length} picked` : 'Skills'}
      toolbar={<SearchField label="Search skills" value={typed} onChange={setTyped} />}
      footer={<ActionButton size="large" label="Confirm" onPress={confirm} />}
    >
      {listedText !== null && <PickerList typed={listedText} picks={picks} onChange={setLevel} />}
      {asking && (
        <Prompt
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          onConfirm={discard}
          onCancel={resume}
        >
          <Words>The skills that you changed here are not confirmed yet.</Words>
        </Prompt>
      )}
    </StackScreen>
  );
}
