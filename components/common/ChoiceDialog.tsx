import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useShieldAroundDialog } from '@/hooks/useDoubleTapShield';
import { palette, radius, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { Row } from './Row';
import type { Choice, ChoiceProps } from './Segments';
import { Touchable } from './Touchable';
import { Words } from './Words';

type Props<Value> = ChoiceProps<Value> & { onClose: () => void };

export function ChoiceDialog<Value>({ label, choices, value, onChange, onClose }: Props<Value>) {
  useShieldAroundDialog();
  const choose = (choice: Choice<Value>) => {
    onChange(choice.value);
    onClose();
  };
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <View role="dialog" aria-label={label} style={styles.content}>
          <Row style={styles.header}>
            <Words variant="heading" style={styles.fill}>
              {label}
            </Words>
            <IconAction icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView role="radiogroup" aria-label={label}>
            {choices.map((choice) => (
              <Touchable
                key={choice.label}
                role="radio"
                aria-checked={choice.value === value}
                onPress={() => choose(choice)}
                style={[styles.choice, choice.value === value && styles.chosen]}
              >
                <View style={styles.fill}>
                  <Words variant="strong">{choice.label}</Words>
                  {choice.detail ? (
                    <Words variant="caption" color="inkMuted">
                      {choice.detail}
                    </Words>
                  ) : null}
                </View>
                {choice.value === value && <Icon name="checkmark" color={palette.accent} />}
              </Touchable>
            ))}
          </ScrollView>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', borderRadius: radius.lg },
  content: { flexShrink: 1, marginTop: space.xs, marginBottom: space.md },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.xs },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  chosen: { backgroundColor: palette.accentTint },
  fill: { flex: 1 },
});
