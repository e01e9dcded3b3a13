import type { ReactElement } from 'react';
import { runReportingErrors } from '../../../components/app/runReportingErrors';
import { BADGE_APPEARANCE, SyncBadge } from '../../../components/library/SyncBadge';
import { Row, RowGroup, SectionHeader, SwitchRow } from '../../../components/ui';
import { useScoreWorkspaces } from '../../../hooks/ensemble/useWorkspaces';
import type { ScoreDetails } from '../../../hooks/library/useScoreDetails';
import { useAccount } from '../../../hooks/useAccount';
import { usePreference } from '../../../hooks/usePreference';
import { useScoreBadge } from '../../../hooks/useSyncStatus';
import { setKeepOffline } from '../../../services/account/offlineFiles';
import { KEEP_ALL_OFFLINE } from '../../../sync/files/filePreferences';
import { ROOT_FOLDER_NAME } from '../FolderPickerSheet';
import { useLibrarySheets } from '../useLibrarySheets';

interface LibrarySectionProps {
    readonly details: ScoreDetails;
    readonly isOwner: boolean;
}

export function LibrarySection({ details, isOwner }: LibrarySectionProps): ReactElement {
    const { score, folderPath, keepOffline } = details;
    const account = useAccount();
    const sheets = useLibrarySheets();
    const [keepsAllOffline] = usePreference(KEEP_ALL_OFFLINE);
    const badge = useScoreBadge(score.id).data;
    const workspaceNames = useScoreWorkspaces(score.id)
        .data?.map((workspace) => workspace.name)
        .join(', ');
    const folder = folderPath.at(-1);

    return (
        <>
            <SectionHeader title="In your library" />
            <RowGroup>
                {isOwner && (
                    <Row
                        icon="folder-outline"
                        title="Folder"
                        value={folder?.name ?? ROOT_FOLDER_NAME}
                        hasChevron
                        onPress={() =>
                            sheets.openMoveSheet({ folderIds: [], scoreIds: [score.id] }, folder?.id ?? null)
                        }
                    />
                )}
                {isOwner ? (
                    <Row
                        icon="people-outline"
                        title="Share"
                        value={workspaceNames || 'Only you'}
                        hasChevron
                        onPress={() => sheets.openShareSheet([score.id])}
                    />
                ) : (
                    <Row icon="people-outline" title="Shared with you" value={workspaceNames} />
                )}
                {keepsAllOffline ? (
                    <Row icon="cloud-download-outline" title="Keep offline" subtitle="On for all scores in Settings" />
                ) : (
                    <SwitchRow
                        icon="cloud-download-outline"
                        title="Keep offline"
                        value={keepOffline}
                        onValueChange={(isKept) =>
                            runReportingErrors(() => setKeepOffline(account, [score.id], isKept))
                        }
                    />
                )}
                {badge && (
                    <Row
                        icon="phone-portrait-outline"
                        title={BADGE_APPEARANCE[badge].label}
                        trailing={<SyncBadge badge={badge} />}
                    />
                )}
            </RowGroup>
            {sheets.element}
        </>
    );
}
