import { StyleSheet, View } from 'react-native';
import type { Skill } from '@/core/game/types';
import { IconAction } from '../common/IconAction';
import { Words } from '../common/Words';

type Props = { skill: Skill; level: number; lowest: number; onChange: (level: number) => void };

/** At level 0 only the plus shows, and it stays under the thumb as the level rises. */
export function LevelStepper({ skill: { name, maxLevel }, level, lowest, onChange }: Props) {
  return (
    <View style={styles.stepper}>
      {level > 0 && (
        <>
          <IconAction
            icon="remove-circle-outline"
            color="accent"
            label={`Lower ${name}`}
            disabled={level <= lowest}
            onPress={() => onChange(level - 1)}
          />
          <Words variant="strong" aria-live="polite" style={styles.level}>
            {level}/{maxLevel}
          </Words>
        </>
      )}
      <IconAction
        icon="add-circle-outline"
        color="accent"
        label={`Raise ${name}`}
        disabled={level >= maxLevel}
        onPress={() => onChange(level + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  level: { minWidth: 26, textAlign: 'center' },
});
