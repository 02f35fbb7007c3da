import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { UNKNOWN_ITEM } from '@/core/game/skills';
import type { Skill } from '@/core/game/types';
import { bonusEffect } from '@/core/sets/skillCatalog';
import { space } from '@/theme/tokens';
import { Words } from '../common/Words';

/** With less room than this, a row that wraps puts its controls on the next line. */
const LONGEST_WORD_WIDTH = 112;

/** A skill's name, with a bonus's effect below it. There is no `skill` once a game update has removed it. */
export function SkillTitle({ skill, level }: { skill?: Skill; level: number }) {
  const { fontScale } = useWindowDimensions();
  const detail = skill ? bonusEffect(skill, level) : 'Gone since a game update, so not searched for';
  return (
    <View style={[styles.title, { flexBasis: LONGEST_WORD_WIDTH * fontScale }]}>
      <Words variant="strong">{skill?.name ?? UNKNOWN_ITEM}</Words>
      {detail ? (
        <Words variant="caption" color="inkMuted">
          {detail}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs } });
