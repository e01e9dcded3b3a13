import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { playHaptic } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { moveSetlistItem } from '../../services/setlists/setlistEdits';
import type { Setlist, SetlistEntry } from '../../services/setlists/setlistQueries';

interface RunningOrder {
    readonly entries: SetlistEntry[];
    moveEntry(fromIndex: number, toIndex: number): void;
}

/** Shows a move in the same frame as the drop, and until the setlist has been read again. */
export function useRunningOrder(setlist: Setlist): RunningOrder {
    const account = useAccount();
    const [lastMove, setLastMove] = useState<{ source: SetlistEntry[]; entries: SetlistEntry[] } | null>(null);
    const entries = lastMove?.source === setlist.entries ? lastMove.entries : setlist.entries;

    function moveEntry(fromIndex: number, toIndex: number): void {
        if (toIndex < 0 || toIndex >= entries.length) {
            return;
        }
        void runReportingErrors(() => {
            moveSetlistItem(account, setlist.id, entries[fromIndex].id, toIndex);
            setLastMove({ source: setlist.entries, entries: reorderItems(entries, fromIndex, toIndex) });
            playHaptic('snap');
            AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${entries.length}`);
        });
    }

    return { entries, moveEntry };
}
