import type { StyleProp, ViewStyle } from 'react-native';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { selectIsSetSaved } from '@/features/savedSets/slice';
import { useSaveSet } from '@/hooks/useSaveSet';
import { useAppSelector } from '@/hooks/useStore';
import { ActionButton } from '../common/ActionButton';

type Props = { rank: number; set: ArmorSet; query: SearchQuery; style?: StyleProp<ViewStyle> };

export function SaveSetButton({ rank, set, query, style }: Props) {
  const saveSet = useSaveSet();
  const saved = useAppSelector((state) => selectIsSetSaved(state, set, query));
  return (
    <ActionButton
      size="small"
      label={saved ? 'Saved' : 'Save'}
      spokenLabel={`${saved ? 'Saved' : 'Save'} set ${rank}`}
      disabled={saved}
      onPress={() => saveSet(set, query)}
      style={style}
    />
  );
}
