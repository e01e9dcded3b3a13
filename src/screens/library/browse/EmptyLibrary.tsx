import type { ReactElement } from 'react';
import { VerifyEmailBanner } from '../../../components/app/VerifyEmailBanner';
import { EmptyState, ErrorState, LoadingState } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { LibraryLocation } from '../../../services/library/libraryListing';

interface EmptyLibraryProps {
    readonly location: LibraryLocation;
    readonly onImport: () => void;
    readonly onBack: () => void;
}

export function EmptyLibrary({ location, onImport, onBack }: EmptyLibraryProps): ReactElement {
    const account = useAccount();
    const { isOnline, hasSyncedOnce, errorCode } = useSyncStatus();

    if (location.kind === 'shared') {
        return (
            <EmptyState
                icon="people-outline"
                title="Nothing shared yet"
                message="Scores that others share in your workspaces appear here."
                action={{ label: 'Back to Library', onPress: onBack }}
            />
        );
    }
    if (location.folderId !== null) {
        return (
            <EmptyState
                icon="folder-open-outline"
                title="This folder is empty"
                message="Import scores straight into it, or move some here from your library."
                action={{ label: 'Import scores', icon: 'add', onPress: onImport }}
            />
        );
    }
    // Before the first pull completes, an empty database does not mean an empty library.
    if (!hasSyncedOnce && isOnline && errorCode) {
        return (
            <ErrorState
                title="Your library didn’t load"
                message="Your scores are safe in your account. You can import more in the meantime."
                onRetry={() => account.sync.retryNow()}
                secondaryAction={{ label: 'Import a score', onPress: onImport }}
            />
        );
    }
    if (!hasSyncedOnce && isOnline) {
        return <LoadingState label="Fetching your library" />;
    }
    return (
        <>
            <VerifyEmailBanner />
            <EmptyState
                title="Your stand is empty"
                message="Bring in a MusicXML file from MuseScore, Sibelius, Dorico or Finale. It will fit any screen."
                action={{ label: 'Import your first score', icon: 'add', onPress: onImport }}
            />
        </>
    );
}
