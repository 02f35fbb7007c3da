import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Skill, SkillLevel } from '@/core/game/types';
import { palette, space } from '@/theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { LevelStepper } from './LevelStepper';
import { SkillTitle } from './SkillTitle';

type Props = { skill: Skill; level: number; onChange: (change: SkillLevel) => void };

export const PickerRow = memo(function PickerRow({ skill, level, onChange }: Props) {
  const picked = level > 0;
  const setLevel = (next: number) => onChange({ skillId: skill.id, level: next });
  return (
    <View style={[styles.row, picked && styles.picked]}>
      <Touchable
        role="checkbox"
        aria-label={skill.name}
        aria-checked={picked}
        onPress={() => setLevel(picked ? 0 : skill.maxLevel)}
        style={styles.toggle}
      >
        <Icon name={picked ? 'checkbox' : 'square-outline'} color={picked ? palette.accent : undefined} />
        <SkillTitle skill={skill} level={level} />
      </Touchable>
      <LevelStepper skill={skill} level={level} lowest={0} onChange={setLevel} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: 52,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.paper,
  },
  picked: { backgroundColor: palette.accentTint },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.lg },
});
