import { ActionButton } from '@/components/common/ActionButton';
import { Panel } from '@/components/common/Panel';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Segments } from '@/components/common/Segments';
import { StackScreen } from '@/components/common/StackScreen';
import { Words } from '@/components/common/Words';
import { CustomWeaponForm } from '@/components/search/CustomWeaponForm';
import { FixedSlotsForm } from '@/components/search/FixedSlotsForm';
import { WeaponTraits } from '@/components/search/WeaponTraits';
import { wilds } from '@/core/game/wilds';
import { weaponName } from '@/core/sets/customWeapon';
import type { SearchQuery } from '@/core/sets/query';
import { withWeaponMode } from '@/core/sets/queryEdits';
import { queryEdited, selectQuery } from '@/features/search/slice';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

const MODES = [
  { value: 'fixed', label: 'Fixed slots' },
  { value: 'custom', label: 'Custom Weapon' },
] as const;

export function WeaponSetupScreen() {
  const goBack = useGoBack();
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectQuery);
  const edit = (change: Partial<SearchQuery>) => dispatch(queryEdited(change));
  return (
    <StackScreen
      title="Weapon"
      toolbar={
        <Segments
          label="Kind of weapon"
          choices={MODES}
          value={query.weaponMode}
          onChange={(mode) => edit(withWeaponMode(wilds, query, mode))}
        />
      }
      footer={<ActionButton size="large" label="Done" onPress={goBack} />}
    >
      <ScrollBody>
        {query.weaponMode === 'fixed' ? (
          <FixedSlotsForm
            initialSlots={query.weaponSlots}
            onChange={(weaponSlots) => edit({ weaponSlots })}
          />
        ) : (
          <CustomWeaponForm query={query} onChange={edit} />
        )}
        <Panel role="group" aria-label="Your weapon">
          <Words variant="subheading">Your weapon: {weaponName(wilds, query)}</Words>
          <WeaponTraits query={query} />
        </Panel>
      </ScrollBody>
    </StackScreen>
  );
}
