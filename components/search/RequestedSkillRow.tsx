import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { skillName } from '@/core/game/skills';
import type { SkillLevel } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { skillLevelSet } from '@/features/search/slice';
import { useAppDispatch } from '@/hooks/useStore';
import { palette, space } from '@/theme/tokens';
import { IconAction } from '../common/IconAction';
import { LevelStepper } from './LevelStepper';
import { SkillTitle } from './SkillTitle';

type Props = SkillLevel & { onRemove: (skillId: string) => void };

export const RequestedSkillRow = memo(function RequestedSkillRow({ skillId, level, onRemove }: Props) {
  const dispatch = useAppDispatch();
  const skill = wilds.skillById.get(skillId);
  return (
    <View style={styles.row}>
      <SkillTitle skill={skill} level={level} />
      <View style={styles.controls}>
        {skill && (
          <LevelStepper
            skill={skill}
            level={level}
            lowest={1}
            onChange={(next) => dispatch(skillLevelSet({ skillId, level: next }))}
          />
        )}
        <IconAction
          icon="close"
          label={`Remove ${skillName(wilds, skillId)}`}
          onPress={() => onRemove(skillId)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: 48,
    marginRight: -space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
