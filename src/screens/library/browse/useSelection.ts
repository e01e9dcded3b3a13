import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { playHaptic, useHardwareBack } from '../../../components/ui';
import type { LibraryItems } from '../../../services/library/libraryEdits';

export const NO_ITEMS: LibraryItems = { folderIds: [], scoreIds: [] };

export interface Selection {
    /** Null outside selection mode. */
    readonly items: LibraryItems | null;
    setItems(items: LibraryItems): void;
    stopSelecting(): void;
    /** Enters selection mode if needed. */
    toggleItem(kind: keyof LibraryItems, id: string): void;
}

export function useSelection(): Selection {
    const [items, setItems] = useState<LibraryItems | null>(null);
    const isFocused = useIsFocused();
    const stopSelecting = (): void => setItems(null);
    useHardwareBack(stopSelecting, items !== null && isFocused);

    function toggleItem(kind: keyof LibraryItems, id: string): void {
        playHaptic('selection');
        setItems((previousItems) => {
            const currentItems = previousItems ?? NO_ITEMS;
            const ids = currentItems[kind];
            return {
                ...currentItems,
                [kind]: ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
            };
        });
    }

    return { items, setItems, stopSelecting, toggleItem };
}
