import { useEffect } from 'react';
import { ensureScoreFiles, listScoresMissingFiles } from '../../services/account/offlineFiles';
import { useLocalMutation } from '../useLocalMutation';
import { useLocalQuery } from '../useLocalQuery';
import { useSyncStatus } from '../useSyncStatus';

export interface FileReadiness {
    /** The scores whose file or recording is not on this device. */
    readonly absentScoreIds: readonly string[];
    readonly isOnline: boolean;
    readonly error: Error | null;
    retry(): void;
}

/** Downloads the files that the scores lack while there is a connection. Null until the first check is done. */
export function useFileReadiness(scoreIds: readonly string[]): FileReadiness | null {
    const isOnline = useSyncStatus((status) => status.isOnline);
    const { data: absentScoreIds } = useLocalQuery({
        key: ['scoresMissingFiles', scoreIds],
        topics: ['score', 'localFile'],
        read: (account) => listScoresMissingFiles(account, scoreIds),
        keepsPreviousData: true,
    });
    const { mutate: fetchFiles, error } = useLocalMutation(ensureScoreFiles);

    useEffect(() => {
        if (isOnline && absentScoreIds?.length) {
            fetchFiles(absentScoreIds);
        }
    }, [isOnline, absentScoreIds, fetchFiles]);

    return absentScoreIds ? { absentScoreIds, isOnline, error, retry: () => fetchFiles(absentScoreIds) } : null;
}
