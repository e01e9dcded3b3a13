import type { ReactElement } from 'react';
import { create } from 'zustand';

interface Overlay {
    readonly id: number;
    readonly element: ReactElement;
}

export interface ToastMessage {
    readonly message: string;
    readonly isError?: boolean;
    readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface OverlayState {
    /** A queue: only the first is visible. */
    readonly dialogs: readonly Overlay[];
    readonly actionSheets: readonly Overlay[];
    /** A sheet that is animating out is no longer listed. */
    readonly openSheetIds: readonly string[];
    /** The height of the bars at the bottom of the focused screen, which a toast must not cover. */
    readonly toastClearance: number;
    readonly toast: ToastMessage | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
    dialogs: [],
    actionSheets: [],
    openSheetIds: [],
    toastClearance: 0,
    toast: null,
}));

let nextOverlayId = 1;

/** Adds the element from `renderOverlay` to `layer`, and resolves with the value that it passes to `close`. */
export function presentOverlay<Result>(
    layer: 'dialogs' | 'actionSheets',
    renderOverlay: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
    return new Promise((resolve) => {
        const id = nextOverlayId++;
        const element = renderOverlay((result) => {
            useOverlayStore.setState((state) => ({ [layer]: state[layer].filter((overlay) => overlay.id !== id) }));
            resolve(result);
        });
        useOverlayStore.setState((state) => ({ [layer]: [...state[layer], { id, element }] }));
    });
}

/** Lists a sheet as open until the returned function is called. */
export function registerOpenSheet(sheetId: string): () => void {
    useOverlayStore.setState(({ openSheetIds, toast }) => ({
        openSheetIds: [...openSheetIds, sheetId],
        // A plain confirmation of an earlier action would only cover the sheet.
        toast: toast?.action || toast?.isError ? toast : null,
    }));
    return () =>
        useOverlayStore.setState(({ openSheetIds }) => ({ openSheetIds: openSheetIds.filter((id) => id !== sheetId) }));
}

/** False while the sheet animates out. Its views outlive the component that opened it, and must then do nothing. */
export function useIsSheetOpen(sheetId: string): boolean {
    return useOverlayStore(({ openSheetIds }) => openSheetIds.includes(sheetId));
}
