import { StyleSheet } from 'react-native';
import { levelIn, skillLabel, skillName } from '@/core/game/skills';
import type { SkillLevel } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { selectQuery } from '@/features/search/slice';
import { useAppSelector } from '@/hooks/useStore';
import { palette, radius, space } from '@/theme/tokens';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';

/** A requested skill that one tap lowers to `level`, or drops if that is 0. */
export function BlockingSkill({ skillId, level, onPress }: SkillLevel & { onPress: () => void }) {
  const asked = useAppSelector((state) => levelIn(selectQuery(state).skills, skillId));
  const name = skillName(wilds, skillId);
  return (
    <Touchable
      aria-label={level > 0 ? `Lower ${name} to ${level}` : `Drop ${name}`}
      onPress={onPress}
      style={styles.row}
    >
      <Words variant="strong" color="caution" style={styles.name}>
        {skillLabel(wilds, { skillId, level: asked })}
      </Words>
      <Words variant="strong" color="accent">
        {level > 0 ? `Lower to ${level}` : 'Drop'}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: palette.cautionTint,
  },
  name: { flex: 1 },
});
