import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { ScrollBody } from '@/components/common/ScrollBody';
import { TabScreen } from '@/components/common/TabScreen';
import { ArmorOptions } from '@/components/search/ArmorOptions';
import { RequestedSkills } from '@/components/search/RequestedSkills';
import { WeaponCard } from '@/components/search/WeaponCard';
import { selectQueryProblem } from '@/features/search/selectors';
import { selectQuery } from '@/features/search/slice';
import { useAppSelector } from '@/hooks/useStore';

export function SearchScreen() {
  const navigation = useNavigation();
  const query = useAppSelector(selectQuery);
  const problem = useAppSelector(selectQueryProblem);
  const footer = (
    <>
      {problem && query.skills.length > 0 && <Callout message={problem} />}
      <ActionButton
        size="large"
        icon="search"
        label="Search"
        disabled={problem !== null}
        onPress={() => navigation.navigate('Results')}
      />
    </>
  );
  return (
    <TabScreen title="Search" footer={footer}>
      <ScrollBody>
        <WeaponCard query={query} />
        <RequestedSkills skills={query.skills} />
        <ArmorOptions query={query} />
      </ScrollBody>
    </TabScreen>
  );
}
