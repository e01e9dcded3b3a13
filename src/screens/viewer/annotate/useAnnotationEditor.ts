import { useState, type RefObject } from 'react';
import type { ContentPoint, ScoreScroll, ScoreViewHandle } from '../../../components/score/scoreViewTypes';
import { playHaptic } from '../../../components/ui';
import { usePreference } from '../../../hooks/usePreference';
import { useAnnotationIndex } from '../../../hooks/viewer/useAnnotationIndex';
import { useDeferredWhile } from '../../../hooks/viewer/useDeferredWhile';
import type { ReadyScore } from '../../../hooks/viewer/useOpenScore';
import { createSymbol } from '../../../notation/anchors/createAnchor';
import { findShapesNear } from '../../../notation/anchors/findShapes';
import type { ScoreHit } from '../../../notation/anchors/hitTest';
import { moveAnnotation, type AnnotationDrag } from '../../../notation/anchors/moveAnnotation';
import type { AnnotationSymbol } from '../../../notation/anchors/symbols';
import type { ScoreAnnotation, ScoreAnnotationIndex } from '../../../services/annotations/annotationQueries';
import { revealAnchor } from './revealAnchor';
import { addRecentSymbol, TOOL_SETTINGS, type AnnotationTool, type ToolSettings } from './tools';
import { useAnnotationEdits, type AnnotationEdits } from './useAnnotationEdits';
import { useAudience, type AudienceChoice } from './useAudience';
import { useDrawingTools, type DrawingTools } from './useDrawingTools';
import { useFingeringTool, type FingeringTool } from './useFingeringTool';
import { useTextTool, type TextTool } from './useTextTool';

const SELECTION_RADIUS_PX = 14;
// Small, so that a tap meant for the next note does not pick up the symbol on this one.
const SYMBOL_SELECTION_RADIUS_PX = 3;

export interface AnnotationEditorOptions {
    readonly score: ReadyScore;
    readonly scoreViewRef: RefObject<ScoreViewHandle | null>;
    readonly scroll: ScoreScroll;
    readonly onShareScore: () => void;
}

export interface AnnotationEditor {
    /** What the score draws. Changes wait while a stroke is in progress. */
    readonly annotations: ScoreAnnotationIndex;
    readonly edits: AnnotationEdits;
    readonly settings: ToolSettings;
    readonly sharing: AudienceChoice;
    readonly drawing: DrawingTools;
    readonly text: TextTool;
    readonly fingering: FingeringTool;
    readonly selection: ScoreAnnotation | null;
    updateSettings(patch: Partial<ToolSettings>): void;
    /** Saves typed text and clears the selection. Returns false when the text could not be saved. */
    finishEditing(): boolean;
    selectTool(tool: AnnotationTool): void;
    applyTool(tool: AnnotationTool, hit: ScoreHit, point: ContentPoint): void;
    placeSymbol(hit: ScoreHit, symbol: AnnotationSymbol): void;
    findAnnotationAt(point: ContentPoint, radiusPx?: number): ScoreAnnotation | null;
    selectAnnotation(annotation: ScoreAnnotation | null): void;
    moveSelection(drag: AnnotationDrag): boolean;
    /** Scrolls to the text that is being typed, if there is any. */
    revealDraft(): void;
    undo(): void;
    redo(): void;
}

export function useAnnotationEditor({
    score,
    scoreViewRef,
    scroll,
    onShareScore,
}: AnnotationEditorOptions): AnnotationEditor {
    const annotations = useAnnotationIndex(score.record);
    const edits = useAnnotationEdits(score.record);
    const [settings, setSettings] = usePreference(TOOL_SETTINGS);
    const sharing = useAudience(score.record, onShareScore);
    const context = { score, scoreViewRef, annotations, edits, settings, audience: sharing.audience };
    const drawing = useDrawingTools(context, scroll);
    const text = useTextTool(context);
    const fingering = useFingeringTool(context);
    const [selectedId, setSelectedId] = useState<string | null>(null);
    // Read on each render, which every change of annotations causes, so it follows edits from other devices.
    const selection = selectedId === null ? null : edits.find(selectedId);

    const updateSettings = (patch: Partial<ToolSettings>): void => setSettings({ ...settings, ...patch });

    function finishEditing(): boolean {
        setSelectedId(null);
        fingering.clearCursor();
        return text.commitDraft();
    }

    function findAnnotationAt(point: ContentPoint, radiusPx: number = SELECTION_RADIUS_PX): ScoreAnnotation | null {
        const [shape] = findShapesNear(scoreViewRef.current?.listPlacedSystems() ?? [], point, radiusPx);
        return shape ? edits.find(shape.annotationId) : null;
    }

    function selectAnnotation(annotation: ScoreAnnotation | null): void {
        setSelectedId(annotation?.id ?? null);
        if (annotation) {
            scoreViewRef.current?.pinStaff(annotation.anchor.measure, annotation.anchor);
            playHaptic('selection');
        }
    }

    function placeSymbol(hit: ScoreHit, symbol: AnnotationSymbol): void {
        scoreViewRef.current?.pinStaff(hit.measure, hit.staff);
        if (
            edits.add({ content: createSymbol(hit, symbol), color: settings.colors.symbol, audience: sharing.audience })
        ) {
            playHaptic('snap');
            updateSettings({ tool: 'symbol', symbol, recentSymbols: addRecentSymbol(settings.recentSymbols, symbol) });
        }
    }

    function applyTextTool(hit: ScoreHit, point: ContentPoint): void {
        const annotation = hit.isOnStaff ? null : findAnnotationAt(point);
        if (annotation?.type !== 'text') {
            text.startText(hit);
        } else if (edits.isEditable(annotation)) {
            selectAnnotation(annotation);
            text.editText(annotation);
        } else {
            selectAnnotation(annotation);
        }
    }

    function applySymbolTool(hit: ScoreHit, point: ContentPoint): void {
        const annotation = findAnnotationAt(point, SYMBOL_SELECTION_RADIUS_PX);
        if (annotation?.type === 'symbol') {
            selectAnnotation(annotation);
        } else {
            placeSymbol(hit, settings.symbol);
        }
    }

    function applyTool(tool: AnnotationTool, hit: ScoreHit, point: ContentPoint): void {
        // The first tap elsewhere only ends what was being edited.
        if (text.draft || (selection && tool !== 'select')) {
            finishEditing();
            return;
        }
        scoreViewRef.current?.pinStaff(hit.measure, hit.staff);
        const actions: Record<AnnotationTool, () => void> = {
            text: () => applyTextTool(hit, point),
            symbol: () => applySymbolTool(hit, point),
            fingering: () => fingering.selectNote(hit),
            highlight: () => drawing.toggleHighlight(hit),
            ink: () => drawing.drawInk([point]),
            erase: () => drawing.eraseAt(point),
            select: () => selectAnnotation(findAnnotationAt(point)),
        };
        actions[tool]();
    }

    function moveSelection(drag: AnnotationDrag): boolean {
        const content = selection && moveAnnotation(selection, drag, score.source.header.measures.length);
        if (!selection || !content) {
            return false;
        }
        scoreViewRef.current?.pinStaff(content.anchor.measure, content.anchor);
        playHaptic('snap');
        return edits.update(selection, { content });
    }

    function revealAnnotation(annotation: ScoreAnnotation | null): void {
        if (annotation) {
            revealAnchor(scoreViewRef.current, annotation.anchor);
        }
    }

    return {
        annotations: useDeferredWhile(annotations, drawing.isStroking),
        edits,
        settings,
        sharing,
        drawing,
        text,
        fingering,
        selection,
        updateSettings,
        finishEditing,
        selectTool: (tool) => finishEditing() && updateSettings({ tool }),
        applyTool,
        placeSymbol,
        findAnnotationAt,
        selectAnnotation,
        moveSelection,
        revealDraft: () => text.draft && revealAnchor(scoreViewRef.current, text.draft.content.anchor),
        undo: () => text.commitDraft() && revealAnnotation(edits.undo()),
        redo: () => text.commitDraft() && revealAnnotation(edits.redo()),
    };
}
