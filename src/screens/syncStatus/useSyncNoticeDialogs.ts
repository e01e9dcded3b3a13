import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { showMessageDialog } from '../../components/ui';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useSyncNotices } from '../../hooks/useSyncStatus';
import { dismissNotice } from '../../sync/notices';
import { describeNotice } from './syncStatusText';

/** Tells the user, one dialog at a time, of edits that sync changed. It waits while a score covers the calling screen. */
export function useSyncNoticeDialogs(): void {
    const notice = useSyncNotices().data?.at(0);
    const { mutate: dismiss } = useLocalMutation(dismissNotice);
    const shownNoticeId = useRef<number | null>(null);

    useFocusEffect(
        useCallback(() => {
            if (notice && notice.id !== shownNoticeId.current) {
                shownNoticeId.current = notice.id;
                const title = notice.kind === 'annotationKeptPrivate' ? 'Marks kept private' : 'A change didn’t sync';
                void showMessageDialog({ title, message: describeNotice(notice) }).then(() => dismiss(notice.id));
            }
        }, [notice, dismiss]),
    );
}
