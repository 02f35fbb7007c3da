import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { noticeDismissed, selectNotice } from '@/features/notices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { TOUCH_TARGET } from '@/theme/tokens';

export function NoticeBar() {
  const notice = useAppSelector(selectNotice);
  const dispatch = useAppDispatch();
  if (!notice) return null;
  const { id, message, undo } = notice;
  return (
    <Snackbar
      key={id}
      visible
      duration={Infinity}
      onDismiss={() => dispatch(noticeDismissed())}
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
