import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '@/theme/tokens';

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg } });

/** Spread onto a list, so that it scrolls like any screen's body. */
export const bodyProps = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: 0,
} satisfies ScrollViewProps;

export function ScrollBody(props: ScrollViewProps) {
  return <ScrollView {...bodyProps} contentContainerStyle={styles.content} {...props} />;
}
