import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CharmSpec } from '@/core/charms/traits';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useCharmDraft } from '@/hooks/useCharmDraft';
import { ActionButton } from '../common/ActionButton';
import { Prompt } from '../common/Prompt';
import { StackScreen } from '../common/StackScreen';
import { Words } from '../common/Words';
import { CharmFields } from './CharmFields';
import { forgedCharmList, skillList } from './choiceLists';
import { ChoicePage } from './ChoicePage';

type Props = {
  title: string;
  /** May be partial or impossible: what is valid of it is kept. */
  initial?: Partial<CharmSpec>;
  saveLabel?: string;
  onSave(charm: CharmSpec): void;
  onCancel(): void;
};

/** The whole charm editor. It offers only choices that lead to a real charm. */
export function CharmForm({ title, initial, saveLabel = 'Save', onSave, onCancel }: Props) {
  const controls = useCharmDraft(initial);
  const { draft, charm, missing, isChanged } = controls;
  /** A skill's position, or the list of forged charms. */
  const [openList, setOpenList] = useState<number | 'forged' | null>(null);
  const [isAsking, setIsAsking] = useState(false);
  const unguarded = useBackGuard(isChanged || openList !== null, goBack);

  function goBack() {
    if (openList !== null) setOpenList(null);
    else if (isChanged) setIsAsking(true);
    else onCancel();
  }

  function choose(id: string) {
    if (openList === 'forged') controls.setForgedId(id);
    else if (openList !== null) controls.chooseSkill(openList, id);
    setOpenList(null);
  }

  const footer = (
    <>
      {!charm && (
        <Words aria-live="polite" color="inkMuted" style={styles.hint}>
          Pick {missing} to go on.
        </Words>
      )}
      <ActionButton
        size="large"
        label={saveLabel}
        disabled={!charm}
        onPress={() => charm && unguarded(() => onSave(charm))}
      />
    </>
  );

  return (
    <>
      {/* Hidden, not removed, so that it keeps its scroll position while a list is open. */}
      <View style={openList === null ? styles.shown : styles.hidden}>
        <StackScreen title={title} onBack={goBack} footer={footer}>
          <CharmFields
            controls={controls}
            onOpenSkill={setOpenList}
            onOpenForged={() => setOpenList('forged')}
          />
        </StackScreen>
      </View>
      {openList === 'forged' && (
        <ChoicePage
          title="Forged charm"
          searchLabel="Search forged charms"
          noMatchDetail="Try part of the charm’s name, or its skill."
          listChoices={forgedCharmList}
          chosenId={controls.forged?.id}
          onChoose={choose}
          onBack={goBack}
        />
      )}
      {typeof openList === 'number' && (
        <ChoicePage
          title={`Skill ${openList + 1}`}
          searchLabel="Search skills"
          noMatchDetail="Only skills that can roll after your earlier picks are listed. Check the rarity, and enter the skills in the game’s order."
          listChoices={() => skillList(draft, openList)}
          chosenId={draft.picks[openList]?.skillId}
          onChoose={choose}
          onBack={goBack}
        />
      )}
      {isAsking && (
        <Prompt
          destructive
          title="Discard your changes?"
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={() => setIsAsking(false)}
          onConfirm={() => unguarded(onCancel)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  hint: { textAlign: 'center' },
});
