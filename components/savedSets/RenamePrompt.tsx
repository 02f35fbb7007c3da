import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import { MAX_SET_NAME_LENGTH, setNameProblem } from '@/core/sets/savedSet';
import { Prompt } from '../common/Prompt';
import { Words } from '../common/Words';

/** Well past the limit, so that a pasted name is explained and not silently cut. */
const MAX_TYPED_LENGTH = 400;

type Props = { name: string; onRename: (name: string) => void; onCancel: () => void };

export function RenamePrompt({ name, onRename, onCancel }: Props) {
  const [typed, setTyped] = useState(name);
  const problem = setNameProblem(typed);
  return (
    <Prompt
      title="Rename set"
      confirmLabel="Save name"
      confirmDisabled={problem !== null}
      onConfirm={() => onRename(typed)}
      onCancel={onCancel}
    >
      {/* Uncontrolled, because a portal redraws late and would move the cursor of a controlled field. */}
      <TextInput
        autoFocus
        selectTextOnFocus
        mode="outlined"
        aria-label="Set name"
        defaultValue={name}
        maxLength={MAX_TYPED_LENGTH}
        error={problem !== null}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={({ nativeEvent: { text } }) => !setNameProblem(text) && onRename(text)}
      />
      <Words aria-live="polite" variant="caption" color={problem ? 'danger' : 'inkMuted'}>
        {problem ?? `Up to ${MAX_SET_NAME_LENGTH} characters.`}
      </Words>
    </Prompt>
  );
}
