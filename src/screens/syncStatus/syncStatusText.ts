import { formatCount } from '../../components/app/formatCount';
import type { IconName, Tone } from '../../components/ui';
import { describeErrorCode } from '../../services/account/describeError';
import type { SyncNotice } from '../../sync/notices';
import type { SyncItem } from '../../sync/syncItems';
import type { SyncStatus } from '../../sync/syncStatus';

export interface SyncSummary {
    readonly title: string;
    readonly message: string;
    readonly icon: IconName;
    readonly tone: Tone;
}

const SUBJECT_NAMES: Readonly<Record<SyncItem['subject'], string>> = {
    folder: 'folder',
    score: 'score',
    annotation: 'mark',
    workspace: 'workspace',
    membership: 'member',
    shareLink: 'share',
    setlist: 'setlist',
    rehearsal: 'rehearsal',
    practiceState: 'practice settings',
    scoreFile: 'score file',
    audioFile: 'recording',
};

const ACTION_NAMES: Readonly<Record<SyncItem['action'], string>> = {
    create: 'New',
    update: 'Changed',
    delete: 'Deleted',
    upload: 'Upload of the',
    download: 'Download of the',
};

const SAFE_ON_DEVICE = 'Everything you do is saved on this device.';

function describePendingWork({ waitingCount, downloadCount }: SyncStatus): string {
    const phrases = [
        waitingCount > 0 && `${formatCount(waitingCount, 'change')} to send`,
        downloadCount > 0 && `${formatCount(downloadCount, 'file')} to download`,
    ].filter(Boolean);
    return phrases.length > 0 ? `${phrases.join(', ')}.` : 'Fetching your library.';
}

export function summarizeSync(status: SyncStatus, isSessionExpired: boolean): SyncSummary {
    if (isSessionExpired) {
        return {
            title: 'Sign in to sync',
            message: `Your session has ended. ${SAFE_ON_DEVICE}`,
            icon: 'lock-closed-outline',
            tone: 'warning',
        };
    }
    if (!status.isOnline || !status.isServerReachable) {
        const title = status.isOnline ? 'Can’t reach the server' : 'Offline';
        return {
            title,
            message: `${SAFE_ON_DEVICE} It syncs when the connection returns.`,
            icon: 'cloud-offline-outline',
            tone: 'warning',
        };
    }
    if (status.errorCode === 'disk_full') {
        return {
            title: 'Out of storage',
            message: 'What is already on this device is safe. Free up some space, and syncing continues.',
            icon: 'alert-circle-outline',
            tone: 'danger',
        };
    }
    if (status.failedCount > 0) {
        return {
            title: `${formatCount(status.failedCount, 'item')} not synced`,
            message: SAFE_ON_DEVICE,
            icon: 'alert-circle-outline',
            tone: 'danger',
        };
    }
    if (status.errorCode) {
        return {
            title: 'Not synced',
            message: describeErrorCode(status.errorCode),
            icon: 'alert-circle-outline',
            tone: 'danger',
        };
    }
    if (status.waitingCount + status.downloadCount > 0 || !status.hasSyncedOnce) {
        const message = describePendingWork(status);
        return { title: 'Syncing', message, icon: 'sync-outline', tone: 'primary' };
    }
    return {
        title: 'Up to date',
        message: 'Everything on this device is also in the cloud.',
        icon: 'cloud-done-outline',
        tone: 'success',
    };
}

/** "New mark", "Upload of the recording". */
export function describeSyncAction({ action, subject }: SyncItem): string {
    return `${ACTION_NAMES[action]} ${SUBJECT_NAMES[subject]}`;
}

export function describeNotice({ kind, entity, label, errorCode }: SyncNotice): string {
    const quotedLabel = label ? ` “${label}”` : '';
    switch (kind) {
        case 'annotationKeptPrivate':
            return `You can no longer share marks on${quotedLabel || ' a score'}, so yours were kept as private.`;
        case 'fileSuperseded':
            return `Another device replaced the file of${quotedLabel || ' a score'} first, and its file was kept.`;
        case 'editReverted':
            return `Your change to the ${SUBJECT_NAMES[entity]}${quotedLabel} was undone. ${errorCode ? describeErrorCode(errorCode) : ''}`.trim();
    }
}
