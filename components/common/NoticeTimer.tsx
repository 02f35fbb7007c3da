import { useEffect } from 'react';
import { noticeDismissed, selectNotice } from '@/features/notices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

const SHOWN_MS = 5000;

/** Each screen draws the notice anew, so its time is kept here, once for the app. */
export function NoticeTimer() {
  const notice = useAppSelector(selectNotice);
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => dispatch(noticeDismissed()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
  return null;
}
