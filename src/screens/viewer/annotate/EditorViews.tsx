import { Fragment, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShapeLayer } from '../../../components/score/ShapeLayer';
import type { MountedSystem, ScoreInsets, ScoreScroll } from '../../../components/score/scoreViewTypes';
import { useStableCallback } from '../../../components/ui';
import { doRangesOverlap, getAnnotationRange } from '../../../notation/anchors/annotationIndex';
import { resolveHighlight } from '../../../notation/anchors/highlights';
import { findAnchorNote, findMeasureBounds } from '../../../notation/anchors/measureBox';
import { InlineTextInput } from './InlineTextInput';
import { LiveStroke } from './LiveStroke';
import { NoteRing } from './NoteRing';
import { SelectionFrame } from './SelectionFrame';
import type { AnnotationEditor } from './useAnnotationEditor';

interface EditorViewsProps {
    readonly editor: AnnotationEditor;
    readonly systems: readonly MountedSystem[];
    readonly staffSpacePx: number;
    readonly scroll: ScoreScroll;
    readonly insets: ScoreInsets;
}

/** What the tools show over the score, in content coordinates. */
export function EditorViews({ editor, systems, staffSpacePx, scroll, insets }: EditorViewsProps): ReactElement {
    const { settings, drawing, text, selection } = editor;
    const { draft } = text;
    const draftSystem = draft && systems.find(({ system }) => findMeasureBounds(system, draft.content.anchor.measure));

    // A rotation keeps the top of the screen, which can leave the text being typed far below it.
    const widthPx = systems.at(0)?.system.widthPx;
    const revealDraft = useStableCallback(editor.revealDraft);
    useEffect(() => {
        revealDraft();
    }, [widthPx, revealDraft]);

    return (
        <>
            {systems.map((placedSystem) => (
                <Fragment key={placedSystem.system.firstMeasure}>
                    <HighlightPreview editor={editor} placedSystem={placedSystem} />
                    <FingeringCursor editor={editor} placedSystem={placedSystem} />
                    {!draft && <Selection editor={editor} placedSystem={placedSystem} systems={systems} />}
                </Fragment>
            ))}
            {settings.tool === 'ink' && (
                <LiveStroke
                    points={drawing.points}
                    scrollOffset={scroll.offset}
                    color={settings.colors.ink}
                    widthPx={settings.penWidth * staffSpacePx}
                />
            )}
            {draft && draftSystem && (
                <InlineTextInput
                    draft={draft}
                    placedSystem={draftSystem}
                    color={selection?.color ?? settings.colors.text}
                    scroll={scroll}
                    insets={insets}
                    onChangeText={(value) => text.changeDraft({ text: value })}
                    onSubmit={editor.finishEditing}
                />
            )}
        </>
    );
}

interface SystemProps {
    readonly editor: AnnotationEditor;
    readonly placedSystem: MountedSystem;
}

function HighlightPreview({ editor, placedSystem: { system, top } }: SystemProps): ReactElement | null {
    const content = editor.drawing.highlightPreview;
    const highlight = content && { ...content, id: 'preview', color: editor.settings.colors.highlight };
    if (!highlight || !doRangesOverlap(getAnnotationRange(highlight), system)) {
        return null;
    }
    return (
        <View style={[styles.systemOrigin, { top }]}>
            <ShapeLayer shapes={resolveHighlight(highlight, system)} system={system} />
        </View>
    );
}

function FingeringCursor({ editor, placedSystem }: SystemProps): ReactElement | null {
    const { cursor } = editor.fingering;
    const note = cursor && findAnchorNote(placedSystem.system, cursor);
    return note ? <NoteRing placedSystem={placedSystem} note={note} /> : null;
}

function Selection({
    editor,
    placedSystem,
    systems,
}: SystemProps & Pick<EditorViewsProps, 'systems'>): ReactElement | null {
    const { selection } = editor;
    const shapes = placedSystem.shapes.filter((shape) => shape.annotationId === selection?.id);
    if (!selection || shapes.length === 0) {
        return null;
    }
    return (
        <SelectionFrame
            // A saved move starts a new frame, without the translation of the drag.
            key={selection.id + selection.updatedAt}
            placedSystem={placedSystem}
            shapes={shapes}
            isMovable={editor.edits.isEditable(selection)}
            onMove={(deltaPx) =>
                editor.moveSelection({ placedSystems: systems, origin: placedSystem, shape: shapes[0], deltaPx })
            }
        />
    );
}

const styles = StyleSheet.create({
    systemOrigin: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
