import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '@/theme/tokens';
import { NoticeBar } from './NoticeBar';
import { Row } from './Row';
import { Words } from './Words';

export type FrameProps = {
  title: string;
  /** At the header's right. */
  trailing?: ReactNode;
  /** Under the title, such as a search field. */
  toolbar?: ReactNode;
  /** The main action, kept in reach of the thumb. */
  footer?: ReactNode;
  children: ReactNode;
};

type Props = FrameProps & { leading: ReactNode; bottomInset?: number };

export function ScreenFrame({ title, leading, trailing, toolbar, footer, bottomInset, children }: Props) {
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.header, { paddingTop: top + space.xs }]}>
        <Row gap="xs">
          {leading}
          <Words role="heading" variant="title" style={styles.fill}>
            {title}
          </Words>
          {trailing}
        </Row>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      <View style={styles.fill}>
        {children}
        {focused && <NoticeBar />}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={[styles.homeBar, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.paper,
  },
  toolbar: { gap: space.sm, padding: space.sm, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.paper,
  },
  homeBar: { backgroundColor: palette.paper },
});
