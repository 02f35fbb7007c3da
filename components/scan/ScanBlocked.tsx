import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';

type Props = {
  message: string;
  detail: string;
  onRetry: () => void;
  onAddManually: () => void;
  children?: ReactNode;
};

/** Why nothing can be scanned, with the ways on. Children come before those. */
export function ScanBlocked({ message, detail, onRetry, onAddManually, children }: Props) {
  return (
    <EmptyState icon="camera-outline" message={message} detail={detail}>
      <View style={styles.actions}>
        {children}
        <ActionButton look="tinted" icon="create-outline" label="Add manually" onPress={onAddManually} />
        <ActionButton look="plain" label="Try again" onPress={onRetry} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch', gap: space.sm } });
