import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useShieldAroundDialog } from '@/hooks/useDoubleTapShield';
import { radius, space } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { Row } from './Row';
import { Words } from './Words';

type Props = {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  children?: ReactNode;
};

/** A question in a dialog, shown for as long as it is rendered. */
export function Prompt(props: Props) {
  const { title, confirmLabel, onConfirm, onCancel, cancelLabel = 'Cancel', destructive, children } = props;
  useShieldAroundDialog();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={StyleSheet.absoluteFill}>
        <Dialog visible onDismiss={onCancel} style={styles.dialog}>
          <Dialog.Content role="dialog" aria-label={title} style={styles.content}>
            <Words variant="heading">{title}</Words>
            {children}
            <Row wrap style={styles.actions}>
              <ActionButton look="plain" label={cancelLabel} onPress={onCancel} />
              <ActionButton
                look={destructive ? 'danger' : 'filled'}
                label={confirmLabel}
                onPress={onConfirm}
                disabled={props.confirmDisabled}
              />
            </Row>
          </Dialog.Content>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.lg },
  content: { gap: space.md },
  actions: { justifyContent: 'flex-end' },
});
