import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useLocale } from '../../components/LocaleContext';
import { Toast } from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { noticeDismissed } from '../../store/notice/slice';
import { actOnNotice } from '../../store/notice/thunks';

const READ_MS = 5000;
const ACT_MS = 10_000;

const ACTION_TITLES = {
  undo: 'common.undo',
  undoStatus: 'orders.undoStatus',
  saveAgain: 'common.retry',
  copy: 'common.copy',
} as const;

/** `heightBelow` is how much of the screen under the toast the keyboard covers before it lifts. */
export function NoticeToast({ heightBelow }: { heightBelow: number }): ReactElement | null {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);
  const message = notice ? t(notice.message, { ...notice.values }) : '';

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    if (notice.stays) return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed()), notice.action ? ACT_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [notice, message, dispatch]);

  if (!notice) return null;
  return (
    <KeyboardStickyView offset={{ opened: heightBelow }}>
      <Toast
        message={message}
        actionTitle={notice.action && t(ACTION_TITLES[notice.action.kind])}
        onAction={() => dispatch(actOnNotice())}
        onDismiss={() => dispatch(noticeDismissed())}
      />
    </KeyboardStickyView>
  );
}
