import type { ReactNode, RefObject } from 'react';
import type {
    PageDirection,
    ScoreScroll,
    ScoreViewHandle,
    ScoreViewListeners,
    SystemOverlayRenderer,
} from '../../components/score/scoreViewTypes';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import type { ViewerParams } from '../../navigation/routes';

export type PracticeMode = 'play' | 'loop' | 'scroll' | 'transpose';

export interface PracticeOptions {
    readonly score: ReadyScore;
    /** Null while the user reads or annotates. */
    readonly mode: PracticeMode | null;
    readonly onModeChange: (mode: PracticeMode | null) => void;
    readonly initialLoop: ViewerParams['loop'];
    readonly scoreViewRef: RefObject<ScoreViewHandle | null>;
    readonly scroll: ScoreScroll;
    /** Height in pixels of the top bar, which covers the score. */
    readonly topInset: number;
    /** Height in pixels of the mounted panel. */
    readonly bottomInset: number;
}

/** `onTap` is called only while a practice mode is open; the other listeners always are. */
export interface PracticeSession extends ScoreViewListeners {
    /** Replaces the toolbar while a practice mode is open. It includes its own background and bottom safe area. */
    readonly panel: ReactNode;
    /** Drawn beneath the notation. */
    readonly renderSystemUnderlay?: SystemOverlayRenderer;
    /** Drawn above the notation, and may hold touchable views. */
    readonly renderSystemOverlay?: SystemOverlayRenderer;
    /** Replaces page turning while it is set. */
    readonly onPedal?: (direction: PageDirection) => void;
}
