import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { skillLabel } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import type { ArmorSet } from '@/core/sets/armorSet';
import type { SearchQuery } from '@/core/sets/query';
import { extraSkills } from '@/core/sets/setSkills';
import { CATEGORY_TITLES } from '@/core/sets/skillCatalog';
import { space } from '@/theme/tokens';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Words } from '../common/Words';

export const ExtraSkills = memo(function ExtraSkills({ set, query }: { set: ArmorSet; query: SearchQuery }) {
  const extras = extraSkills(wilds, query, set);
  const groups = (['armor', 'weapon'] as const)
    .map((category) => ({
      category,
      skills: extras.filter(({ skillId }) => wilds.skillById.get(skillId)?.category === category),
    }))
    .filter(({ skills }) => skills.length > 0);
  return (
    <View role="group" aria-label="Extra skills" style={styles.extras}>
      <Words variant="caption" color="inkMuted">
        {groups.length > 0
          ? 'The level that each skill could reach, if it alone took the open slots.'
          : 'No other skill fits in this set.'}
      </Words>
      {groups.map(({ category, skills }) => (
        <Fragment key={category}>
          <Words variant="strong">{CATEGORY_TITLES[category]}</Words>
          <Row wrap gap="xs">
            {skills.map((skill) => (
              <Pill key={skill.skillId} tone="good" label={skillLabel(wilds, skill)} />
            ))}
          </Row>
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ extras: { gap: space.sm } });
