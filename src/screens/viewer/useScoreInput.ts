import type { RefObject } from 'react';
import type {
    PageDirection,
    ScoreScroll,
    ScoreViewHandle,
    ScoreViewListeners,
} from '../../components/score/scoreViewTypes';
import type { AnnotationEditor } from './annotate/useAnnotationEditor';
import type { TapMenuControls } from './annotate/useTapMenu';
import type { PracticeSession } from './practiceContract';
import { getPracticeMode, type ViewerMode } from './viewerMode';

interface ScoreInputOptions {
    readonly mode: ViewerMode;
    readonly editor: AnnotationEditor;
    readonly tapMenu: TapMenuControls;
    readonly practice: PracticeSession;
    readonly scroll: ScoreScroll;
    readonly scoreViewRef: RefObject<ScoreViewHandle | null>;
    readonly areBarsDismissed: boolean;
    readonly setAreBarsDismissed: (areDismissed: boolean) => void;
}

interface ScoreInput extends Required<Pick<ScoreViewListeners, 'onTap' | 'onDragStart' | 'onDragEnd'>> {
    readonly onPedal: (direction: PageDirection) => void;
}

/** Routes each tap, drag and pedal press to the current mode. */
export function useScoreInput(options: ScoreInputOptions): ScoreInput {
    const { mode, editor, tapMenu, practice, scroll, scoreViewRef, areBarsDismissed, setAreBarsDismissed } = options;
    return {
        onTap(hit, point) {
            if (getPracticeMode(mode)) {
                practice.onTap?.(hit, point);
            } else if (mode === 'annotate') {
                editor.applyTool(editor.settings.tool, hit, point);
            } else if (tapMenu.isOpen) {
                tapMenu.close();
            } else if (!tapMenu.open(hit, point)) {
                setAreBarsDismissed(!areBarsDismissed);
            }
        },
        onDragStart() {
            tapMenu.close();
            setAreBarsDismissed(true);
            practice.onDragStart?.();
        },
        onDragEnd() {
            if (scroll.offset.get() <= 0) {
                setAreBarsDismissed(false);
            }
            practice.onDragEnd?.();
        },
        onPedal(direction) {
            tapMenu.close();
            if (practice.onPedal) {
                practice.onPedal(direction);
            } else {
                scoreViewRef.current?.turnPage(direction);
            }
        },
    };
}
