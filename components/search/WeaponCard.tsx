import { useNavigation } from '@react-navigation/native';
import { wilds } from '@/core/game/wilds';
import { weaponName } from '@/core/sets/customWeapon';
import type { SearchQuery } from '@/core/sets/query';
import { lacksWeaponSlots } from '@/core/sets/queryHints';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { WeaponTraits } from './WeaponTraits';

export function WeaponCard({ query }: { query: SearchQuery }) {
  const navigation = useNavigation();
  return (
    <Panel>
      <ListRow
        icon="hammer-outline"
        title={`Weapon: ${weaponName(wilds, query)}`}
        onPress={() => navigation.navigate('WeaponSetup')}
      >
        <WeaponTraits query={query} />
        {lacksWeaponSlots(wilds, query) && (
          <Words variant="caption" color="caution">
            Weapon skills need weapon slots. Tap to set yours.
          </Words>
        )}
      </ListRow>
    </Panel>
  );
}
