import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { noticeDismissed, selectNotice } from '@/features/notices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { TOUCH_TARGET } from '@/theme/tokens';

const SHOWN_MS = 5000;

export function NoticeBar() {
  const notice = useAppSelector(selectNotice);
  const dispatch = useAppDispatch();
  const dismiss = useCallback(() => dispatch(noticeDismissed()), [dispatch]);
  if (!notice) return null;
  const { id, message, undo } = notice;
  return (
    <Snackbar
      key={id}
      visible
      duration={SHOWN_MS}
      onDismiss={dismiss}
      action={undo && { label: 'Undo', onPress: () => dispatch(undo), contentStyle: styles.undo }}
      wrapperStyle={styles.aboveFooter}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { bottom: 0, paddingBottom: 0 },
  undo: { minHeight: TOUCH_TARGET },
});
