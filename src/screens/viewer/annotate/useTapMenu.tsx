import { useState, type ReactElement, type ReactNode } from 'react';
import type { ContentPoint, MountedSystem, ScoreScroll } from '../../../components/score/scoreViewTypes';
import type { AnnotationType } from '../../../notation/anchors/annotation';
import type { ScoreHit } from '../../../notation/anchors/hitTest';
import type { ScoreHeader } from '../../../notation/model';
import type { ScoreAnnotation } from '../../../services/annotations/annotationQueries';
import { SymbolSheet } from './SymbolSheet';
import { TapMenu, type TapTarget } from './TapMenu';
import type { AnnotationEditor } from './useAnnotationEditor';

const ANNOTATION_TAP_RADIUS_PX = 8;

export interface TapMenuControls {
    readonly isOpen: boolean;
    /** Returns false when the tap is on neither a staff nor an annotation. */
    open(hit: ScoreHit, point: ContentPoint): boolean;
    close(): void;
    renderMenu(systems: readonly MountedSystem[]): ReactNode;
    readonly symbolSheet: ReactElement | null;
}

/** Choosing a tool from the menu applies it at the tap and enters annotation mode through `onAnnotate`. */
export function useTapMenu(
    editor: AnnotationEditor,
    header: ScoreHeader,
    scroll: ScoreScroll,
    onAnnotate: () => void,
): TapMenuControls {
    const [target, setTarget] = useState<TapTarget | null>(null);
    const [symbolHit, setSymbolHit] = useState<ScoreHit | null>(null);
    const close = (): void => setTarget(null);

    function open(hit: ScoreHit, point: ContentPoint): boolean {
        const annotation = editor.findAnnotationAt(point, ANNOTATION_TAP_RADIUS_PX);
        if (!annotation && !hit.isOnStaff) {
            return false;
        }
        const opensBelow = point.y - scroll.offset.get() < scroll.viewportHeight.get() / 2;
        setTarget({ hit, point, annotation, opensBelow });
        return true;
    }

    function addAnnotation(type: AnnotationType, { hit, point }: TapTarget): void {
        close();
        if (type === 'symbol') {
            setSymbolHit(hit);
            return;
        }
        onAnnotate();
        editor.selectTool(type);
        editor.applyTool(type, hit, point);
    }

    function editAnnotation(annotation: ScoreAnnotation): void {
        close();
        onAnnotate();
        editor.selectTool('select');
        editor.selectAnnotation(annotation);
        editor.text.editText(annotation);
    }

    return {
        isOpen: target !== null,
        open,
        close,
        renderMenu: (systems) =>
            target && (
                <TapMenu
                    target={target}
                    systems={systems}
                    editor={editor}
                    measureLabel={header.measures[target.hit.measure - 1].label}
                    onAdd={(type) => addAnnotation(type, target)}
                    onEdit={editAnnotation}
                    onDelete={(annotation) => {
                        close();
                        editor.edits.removeWithUndoToast(annotation);
                    }}
                />
            ),
        symbolSheet: symbolHit && (
            <SymbolSheet
                recentSymbols={editor.settings.recentSymbols}
                onChoose={(symbol) => {
                    onAnnotate();
                    editor.placeSymbol(symbolHit, symbol);
                }}
                onClose={() => setSymbolHit(null)}
            />
        ),
    };
}
