import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Skill, SkillCategory, SkillLevel } from '@/core/game/types';
import { wilds } from '@/core/game/wilds';
import { levelIn } from '@/core/game/skills';
import { CATEGORY_TITLES, SKILL_CATEGORIES, skillFinder } from '@/core/sets/skillCatalog';
import { palette, space } from '@/theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { Segments } from '../common/Segments';
import { Words } from '../common/Words';
import { PickerRow } from './PickerRow';

const CATEGORY_CHOICES = [
  { value: null, label: 'All' },
  ...SKILL_CATEGORIES.map((value) => ({ value, label: CATEGORY_TITLES[value].split(' ')[0] })),
];

type Props = { typed: string; picks: SkillLevel[]; onChange: (change: SkillLevel) => void };

export const PickerList = memo(function PickerList({ typed, picks, onChange }: Props) {
  const [findSkills] = useState(() => skillFinder(wilds));
  const [browsed, setBrowsed] = useState<SkillCategory | null>(null);
  // Typing looks through every category, so a forgotten filter never hides a skill.
  const typing = typed.trim() !== '';
  const sections = useMemo(
    () =>
      findSkills(typed)
        .filter(({ category }) => typing || !browsed || category === browsed)
        .map(({ category, skills }) => ({ key: category, title: CATEGORY_TITLES[category], data: skills })),
    [findSkills, typed, typing, browsed],
  );
  const list = useRef<SectionList<Skill, { title: string }>>(null);
  const scrolledFor = useRef(typed);
  useEffect(() => {
    if (scrolledFor.current !== typed)
      list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
    scrolledFor.current = typed;
  }, [typed]);

  const filter = (
    <View style={styles.inset}>
      <Segments label="Category" choices={CATEGORY_CHOICES} value={browsed} onChange={setBrowsed} />
      <Words variant="caption" color="inkMuted">
        Tick for the top level, or tap + to start at 1.
      </Words>
    </View>
  );
  return (
    <SectionList
      ref={list}
      sections={sections}
      extraData={picks}
      renderItem={({ item }) => (
        <PickerRow skill={item} level={levelIn(picks, item.id)} onChange={onChange} />
      )}
      renderSectionHeader={({ section }) => (
        <Words role="heading" variant="label" color="inkMuted" style={styles.heading}>
          {section.title}
        </Words>
      )}
      ListHeaderComponent={typing ? null : filter}
      ListEmptyComponent={
        <View style={styles.inset}>
          <EmptyState
            icon="search-outline"
            message="No skill matches"
            detail="Try fewer letters, or a bonus's effect, such as Guts."
          />
        </View>
      }
      stickySectionHeadersEnabled
      initialNumToRender={12}
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={20}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
    />
  );
});

const styles = StyleSheet.create({
  inset: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.ground },
});
