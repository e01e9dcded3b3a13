import type { ReactElement } from 'react';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { ScorePickerSheet } from '../../components/ensemble/ScorePickerSheet';
import { offerSharing } from '../../components/ensemble/workspaceDialogs';
import { useAccount } from '../../hooks/useAccount';
import { addSetlistItems, MAX_ITEM_COUNT } from '../../services/setlists/setlistEdits';
import type { Setlist } from '../../services/setlists/setlistQueries';

interface AddScoresSheetProps {
    readonly setlist: Setlist;
    readonly onClose: () => void;
}

export function AddScoresSheet({ setlist, onClose }: AddScoresSheetProps): ReactElement {
    const account = useAccount();
    const listedIds = new Set(setlist.entries.map((entry) => entry.scoreId));

    async function addScores(scoreIds: readonly string[]): Promise<void> {
        if (await offerSharing(account, setlist.workspace, scoreIds)) {
            addSetlistItems(account, setlist.id, scoreIds);
            onClose();
        }
    }

    return (
        <ScorePickerSheet
            title="Add scores"
            verb="Add"
            emptyMessage="Import a score in the Library, then add it here."
            getDetail={(score) => listedIds.has(score.id) && 'In this setlist'}
            limit={{
                maxCount: MAX_ITEM_COUNT - setlist.entries.length,
                message: `A setlist holds up to ${MAX_ITEM_COUNT} scores.`,
            }}
            onConfirm={(scoreIds) => void runReportingErrors(() => addScores(scoreIds))}
            onClose={onClose}
        />
    );
}
