import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { SkillLevel } from '@/core/game/types';
import { clearSkills, removeSkill } from '@/features/search/thunks';
import { useSingleTap } from '@/hooks/useSingleTap';
import { useAppDispatch } from '@/hooks/useStore';
import { space } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Panel } from '../common/Panel';
import { SectionHeading } from '../common/SectionHeading';
import { RequestedSkillRow } from './RequestedSkillRow';

export function RequestedSkills({ skills }: { skills: SkillLevel[] }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const remove = useSingleTap(removeSkill);
  const addSkill = (
    <ActionButton
      look="tinted"
      icon="add"
      label="Add skill"
      onPress={() => navigation.navigate('SkillPicker')}
    />
  );
  if (skills.length === 0) {
    return (
      <EmptyState
        icon="flash-outline"
        message="Pick at least one skill"
        detail="You get the best armor, charm and decorations that deliver them."
      >
        {addSkill}
      </EmptyState>
    );
  }
  return (
    <Panel style={styles.panel}>
      <SectionHeading title="Skills">
        <ActionButton
          look="plain"
          size="small"
          label="Clear"
          spokenLabel="Clear skills"
          onPress={() => dispatch(clearSkills())}
          style={styles.clear}
        />
      </SectionHeading>
      <View>
        {skills.map((skill) => (
          <RequestedSkillRow key={skill.skillId} {...skill} onRemove={remove} />
        ))}
      </View>
      {addSkill}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingTop: space.xs },
  clear: { marginRight: -space.md },
});
