import { allowAllArmor } from '@/features/search/thunks';
import { useAppDispatch } from '@/hooks/useStore';
import { ActionButton } from '../common/ActionButton';
import { BlockedBuild, type LookupProps } from './BlockedBuild';
import { NothingToList } from './NothingToList';
import { SuggestionList } from './SuggestionList';

export function LookupPanel({ lookup, onLower }: LookupProps) {
  const dispatch = useAppDispatch();
  if (lookup.noArmorLeft) {
    return (
      <NothingToList
        icon="shirt-outline"
        message="No armor is left to wear"
        detail="Your highest rarity and excluded pieces rule out every full set, whatever the skills."
      >
        <ActionButton label="Allow all armor" onPress={() => dispatch(allowAllArmor())} />
      </NothingToList>
    );
  }
  if (lookup.suggestions.length + lookup.forgedIds.length > 0) return <SuggestionList {...lookup} />;
  if (lookup.impossible) return <BlockedBuild lookup={lookup} onLower={onLower} />;
  return (
    <NothingToList
      icon="timer-outline"
      message="The lookup stopped after 10 s"
      detail="No set fits with the charms you own. A charm that completes the build may still exist: try fewer skills."
    />
  );
}
